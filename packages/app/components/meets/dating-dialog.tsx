import { QueryView } from "@dish/app/components/page/query-view";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import type { Dating, Gender } from "@dish/domain/meets/dating";
import { ageSteps, genders } from "@dish/domain/meets/dating";
import { getDating, setDating } from "@dish/domain/meets/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Field } from "@dish/ui/src/elements/field";
import { toast } from "@dish/ui/src/elements/toast";
import { Switch } from "@dish/ui/src/elements/toggles";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { ChipField } from "./chip-field";
import { toggled } from "./toggled";

const genderNames: Record<Gender, { one: MessageDescriptor; many: MessageDescriptor }> = {
  woman: { one: msg`A woman`, many: msg`Women` },
  man: { one: msg`A man`, many: msg`Men` },
  non_binary: { one: msg`Non-binary`, many: msg`Non-binary people` },
};

function DatingForm({ saved, onClose }: { saved: Dating; onClose: () => void }) {
  const { t } = useLingui();
  // No draft: these answers are not left lying on the device.
  const [answers, setAnswers] = useState(saved);
  const { gender, seeks, fromAge, underAge, showsDecade } = answers;
  const change = (changes: Partial<Dating>) => setAnswers({ ...answers, ...changes });
  const save = useApiMutation(setDating, {
    onSuccess: () => {
      toast.success(t`Your preferences are saved`);
      onClose();
    },
  });
  const anyAge = t`Any age`;
  return (
    <>
      <ChipField
        label={t`You are`}
        options={[...genders, null]}
        nameOf={(each) => (each ? t(genderNames[each].one) : t`Rather not say`)}
        value={gender}
        onChange={(each) => change({ gender: each })}
      />
      <Field label={t`You hope to meet`} hint={t`With none ticked, anyone.`}>
        <ChipGroup label={t`You hope to meet`}>
          {genders.map((each) => (
            <Chip
              key={each}
              multiple
              label={t(genderNames[each].many)}
              selected={seeks.includes(each)}
              onPress={() => change({ seeks: toggled(seeks, each) })}
            />
          ))}
        </ChipGroup>
      </Field>
      <ChipField
        label={t`Aged from`}
        options={[null, ...ageSteps]}
        nameOf={(age) => (age ? String(age) : anyAge)}
        value={fromAge}
        onChange={(age) =>
          change({ fromAge: age, underAge: age && underAge && underAge <= age ? null : underAge })
        }
      />
      <ChipField
        label={t`And under`}
        options={[null, ...ageSteps.filter((age) => age > (fromAge ?? 0))]}
        nameOf={(age) => (age ? String(age) : anyAge)}
        value={underAge}
        onChange={(age) => change({ underAge: age })}
      />
      <Switch
        label={t`Show my age by decade`}
        hint={t`Only to the other person, once one of you asks for a date for two.`}
        checked={showsDecade}
        onCheckedChange={(checked) => change({ showsDecade: checked })}
      />
      <Button loading={save.isPending} onPress={() => save.mutate({ body: answers })}>
        {t`Save my answers`}
      </Button>
    </>
  );
}

export function DatingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const saved = useApiQuery(getDating);
  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Whom you hope to meet`}
      description={t`Optional, and never shown. A romantic meet reaches you only if you and its host suit each other. Unticking Romantic erases it.`}
    >
      <QueryView query={saved}>
        {(answers) => <DatingForm saved={answers} onClose={onClose} />}
      </QueryView>
    </Dialog>
  );
}
