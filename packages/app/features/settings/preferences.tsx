import { chosenLanguageAtom, languageNames, languages } from "@dish/app/provider/i18n/language";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { updateAccount } from "@dish/domain/account/endpoints";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Section } from "@dish/ui/src/elements/section";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import { useAtom } from "jotai";
import type { ReactNode } from "react";

export function NotificationsSwitch(): ReactNode {
  const { t } = useLingui();
  const [enabled, setEnabled] = useAtom(notificationsEnabledAtom);
  return (
    <Switch
      label={t`Notifications`}
      hint={t`Alerts on this device. Your notifications list keeps everything either way.`}
      checked={enabled}
      onCheckedChange={setEnabled}
    />
  );
}

export function UsageStatsSwitch(): ReactNode {
  const { t } = useLingui();
  const { usageStats } = useAccount();
  const update = useApiMutation(updateAccount, { onSuccess: rememberAccount });
  return (
    <Switch
      label={t`Usage statistics`}
      hint={t`Allows crash and usage reports. This version of the app sends none.`}
      checked={update.isPending ? Boolean(update.variables.body.usageStats) : usageStats}
      onCheckedChange={(allowed) => update.mutate({ body: { usageStats: allowed } })}
    />
  );
}

export function LanguageChoice(): ReactNode {
  const { t } = useLingui();
  const [chosen, setChosen] = useAtom(chosenLanguageAtom);
  return (
    <Section title={t`Language`} className="gap-2">
      <ChipGroup label={t`Language`}>
        {[null, ...languages].map((language) => (
          <Chip
            key={language}
            label={language ? languageNames[language] : t`Automatic`}
            selected={chosen === language}
            onPress={() => setChosen(language)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
