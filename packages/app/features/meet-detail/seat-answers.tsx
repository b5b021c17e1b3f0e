import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { ChipField } from "@dish/app/components/meets/chip-field";
import { aimNames, optionNames } from "@dish/app/components/meets/choice-words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { workAims, workFields } from "@dish/domain/meets/choices";
import { setSeatAnswers } from "@dish/domain/meets/endpoints";
import type { MeetDetail, SeatAnswers } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Card } from "@dish/ui/src/elements/card";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** What this type asks of each member. A second tap takes an answer back. */
export function SeatAnswersCard({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const ownId = useAccount().id;
  const save = useApiMutation(setSeatAnswers);
  const mine = meet.members.find(({ id }) => id === ownId);
  const { asksAims, title } = meetTypeRules[meet.type];
  const asksToStay = title === "outing" && meet.myRole !== "host";
  if (!mine || !abilitiesIn(meet).isOn || !(asksAims || asksToStay)) return null;
  const answer = <Name extends keyof SeatAnswers>(name: Name) => ({
    value: mine[name] ?? undefined,
    onChange: (value: SeatAnswers[Name]) =>
      save.mutate({
        params: { id: meet.id },
        body: { [name]: value === mine[name] ? null : value },
      }),
  });
  return (
    <Card className="gap-3">
      {asksAims && (
        <>
          <ChipField
            label={t`Your field`}
            options={workFields}
            nameOf={(each) => t(optionNames[each])}
            {...answer("field")}
          />
          <ChipField
            label={t`What brings you`}
            hint={t`The table sees your answers. Others see only the mix.`}
            options={workAims}
            nameOf={(each) => t(aimNames[each])}
            {...answer("aim")}
          />
        </>
      )}
      {asksToStay && (
        <ChipField
          label={t`Staying for what follows?`}
          options={[true, false]}
          nameOf={(stays) => (stays ? t`I’m staying` : t`Just the meal`)}
          {...answer("staysOn")}
        />
      )}
    </Card>
  );
}
