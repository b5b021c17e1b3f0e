import { achievementTitle } from "@dish/app/components/achievements/words";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import {
  type AchievementCode,
  achievementRules,
  MAX_PUBLIC_BADGES,
  rungsOf,
} from "@dish/domain/achievements/catalogue";
import { choosePublicBadges } from "@dish/domain/achievements/endpoints";
import type { Achievement } from "@dish/domain/achievements/progress";
import { Card } from "@dish/ui/src/elements/card";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function PublicSwitch({
  code,
  all,
}: {
  code: AchievementCode;
  all: Achievement[];
}): ReactNode {
  const { t } = useLingui();
  const choose = useApiMutation(choosePublicBadges);
  const saved = all.filter(({ shownInPublic }) => shownInPublic).map((badge) => badge.code);
  const shown = choose.isPending ? choose.variables.body.codes : saved;
  // A ladder shows one rung, so this one takes the place of another.
  const others = shown.filter((other) => !rungsOf(achievementRules[code].counter).includes(other));
  const title = achievementTitle(code);
  const full = others.length >= MAX_PUBLIC_BADGES;
  const titles = others.map(achievementTitle).join(", ");
  return (
    <Card>
      <Switch
        label={t`Show “${title}” in public`}
        hint={
          full
            ? t`Three are on show. Take one off first: ${titles}.`
            : t`On your profile, and on the meets that you host. Up to three.`
        }
        checked={shown.includes(code)}
        disabled={full}
        onCheckedChange={(on) =>
          choose.mutate({ body: { codes: on ? [...others, code] : others } })
        }
      />
    </Card>
  );
}
