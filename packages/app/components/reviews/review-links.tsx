import { PersonAvatar } from "@dish/app/components/people/avatar";
import { useAccount } from "@dish/app/provider/session/hooks";
import type { Review } from "@dish/domain/reviews/review";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

export function AuthorLink({ review: { author } }: { review: Review }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  if (!author) {
    return <Text className="py-2.5 font-semibold text-muted-foreground">{t`Former member`}</Text>;
  }
  return (
    <Pressable
      role="link"
      aria-label={author.displayName}
      className="min-h-11 shrink flex-row items-center gap-2 active:opacity-60"
      onPress={() =>
        router.navigate(author.id === account.id ? "/profile" : `/person/${author.id}`)
      }
    >
      <PersonAvatar person={author} size="sm" />
      <Text variant="strong" numberOfLines={1} className="shrink">
        {author.displayName}
      </Text>
    </Pressable>
  );
}

export function DishLink({ review, signed }: { review: Review; signed: boolean }): ReactNode {
  const { t } = useLingui();
  const author = review.author?.displayName ?? t`Former member`;
  return (
    <Pressable
      role="link"
      disabled={!review.dishId}
      className="min-h-11 shrink justify-center py-1.5 active:opacity-60"
      onPress={() => router.push(`/dish/${review.dishId}`)}
    >
      <Text variant="strong">{review.dishName}</Text>
      <Text variant="muted">{signed ? author : review.placeName}</Text>
    </Pressable>
  );
}
