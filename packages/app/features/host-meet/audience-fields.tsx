import { ChipField } from "@dish/app/components/meets/chip-field";
import { QueryView } from "@dish/app/components/page/query-view";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { meetTypeRules } from "@dish/domain/meets/types";
import { listFriends } from "@dish/domain/people/endpoints";
import { Chip } from "@dish/ui/src/elements/chip";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import type { MeetForm } from "./form";
import type { FormLimits } from "./limits";

function CoHostField({ form: { control } }: { form: MeetForm }) {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name: "coHostId" });
  const friends = usePagedQuery(listFriends);
  const empty = (
    <Text variant="muted">
      {t`You have no friends here yet, so nobody could join. Share your friend link from My profile.`}
    </Text>
  );
  return (
    <QueryView query={friends} empty={empty}>
      {() => (
        <ChipField
          label={t`Co-host`}
          hint={t`A seat is kept for them. Once they accept, their friends can join too.`}
          error={fieldState.error?.message}
          options={[null, ...friends.items.map(({ id }) => id)]}
          nameOf={(id) => friends.items.find((each) => each.id === id)?.displayName ?? t`Just me`}
          value={field.value}
          onChange={field.onChange}
        >
          {friends.hasNextPage && <Chip label={t`Show more`} onPress={friends.loadMore} />}
        </ChipField>
      )}
    </QueryView>
  );
}

export function AudienceFields({
  form,
  limits,
}: {
  form: MeetForm;
  limits: FormLimits;
}): ReactNode {
  const { t } = useLingui();
  const { field } = useController({ control: form.control, name: "private" });
  const isOptIn = meetTypeRules[useWatch({ control: form.control, name: "type" })].optIn;
  return (
    <>
      {!limits.meet && (
        <ChipField
          label={t`Who can join?`}
          hint={
            field.value
              ? isOptIn
                ? t`All your friends can see it, but only those open to romantic meets are told.`
                : t`Only your friends see it, and they are told at no cost.`
              : t`It is listed nearby, and people who like this cuisine are invited.`
          }
          options={[false, true]}
          nameOf={(isPrivate) => (isPrivate ? t`Friends only` : t`Open to all`)}
          value={field.value}
          onChange={(isPrivate) => {
            field.onChange(isPrivate);
            form.setValue("coHostId", null);
          }}
        />
      )}
      {field.value && !isOptIn && !limits.meet?.coHostId && <CoHostField form={form} />}
    </>
  );
}
