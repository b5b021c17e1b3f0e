import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { goBack } from "@dish/app/components/page/back-button";
import { ReportDialog } from "@dish/app/components/safety/report-dialog";
import { copyText } from "@dish/app/utils/copy-text";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Flag } from "@dish/ui/src/icons/flag";
import { LinkIcon } from "@dish/ui/src/icons/link";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

export function HeaderActions({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const [isReporting, setReporting] = useState(false);
  const { shareUrl } = meet;
  const displayName = meet.members.find(({ role }) => role === "host")?.displayName;
  return (
    <View className="-mr-2 flex-row">
      {shareUrl ? (
        <IconButton
          icon={LinkIcon}
          label={t`Copy the link to this meet`}
          onPress={() => copyText(shareUrl, t`Link copied`)}
        />
      ) : null}
      {abilitiesIn(meet).canManage && (
        <IconButton
          icon={Pencil}
          label={t`Edit the meet`}
          onPress={() => router.push(`/meet/${meet.id}/edit`)}
        />
      )}
      {meet.myRole !== "host" && (
        <IconButton icon={Flag} label={t`Report this meet`} onPress={() => setReporting(true)} />
      )}
      <ReportDialog
        open={isReporting}
        onClose={() => setReporting(false)}
        targetType="meet"
        targetId={meet.id}
        person={displayName ? { id: meet.hostId, displayName } : null}
        onBlocked={() => goBack("/meets")}
      />
    </View>
  );
}
