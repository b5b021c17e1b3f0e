import { useFriendLink } from "@dish/app/components/people/use-friend-link";
import { formatDate } from "@dish/app/utils/format";
import { FRIEND_LINK_DAYS } from "@dish/domain/people/friends";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Copy } from "@dish/ui/src/icons/copy";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function FriendLinkCard(): ReactNode {
  const { t } = useLingui();
  const { link, copy, renew, isBusy } = useFriendLink();
  const [asking, setAsking] = useState(false);
  const lastDay = link && formatDate(link.expiresAt);

  return (
    <Card>
      <Heading className="text-base">{t`Your friend link`}</Heading>
      <Text variant="muted">
        {lastDay
          ? t`Anyone who opens it can become your friend, until ${lastDay}.`
          : t`Anyone who opens it can become your friend. It lasts ${FRIEND_LINK_DAYS} days.`}
      </Text>
      {link ? (
        <Text selectable numberOfLines={1} className="rounded-lg bg-muted px-3 py-2 text-sm">
          {link.url}
        </Text>
      ) : null}
      <Button icon={Copy} loading={isBusy} onPress={copy}>{t`Copy friend link`}</Button>
      {link ? (
        <Button variant="link" size="sm" onPress={() => setAsking(true)}>
          {t`Make a new link`}
        </Button>
      ) : null}
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t`Make a new link?`}
        description={t`The link that you have already sent will stop working. Your friends stay.`}
        confirmLabel={t`Make a new link`}
        onConfirm={() => {
          setAsking(false);
          renew();
        }}
      />
    </Card>
  );
}
