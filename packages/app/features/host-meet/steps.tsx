import { DraftNote } from "@dish/app/components/forms/draft-note";
import { SafetySheet } from "@dish/app/components/meets/safety-sheet";
import { Page } from "@dish/app/components/page/page";
import type { ApiForm } from "@dish/app/utils/forms/use-api-form";
import type { Hosting } from "@dish/domain/meets/hosting";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { DetailsStep } from "./details-step";
import type { MeetValues } from "./form";
import type { FormLimits } from "./limits";
import { PlanStep } from "./plan-step";
import { PlanSummary } from "./plan-summary";
import { ReachNote } from "./reach-note";
import { TypeStep } from "./type-step";
import { STEP_COUNT, useSteps } from "./use-steps";

interface MeetStepsProps extends ApiForm<MeetValues, Hosting> {
  title: string;
  submitLabel: string;
  limits: FormLimits;
}

export function MeetSteps(props: MeetStepsProps): ReactNode {
  const { form, submit, isSending, needsRetry, title, submitLabel, limits } = props;
  const { t } = useLingui();
  const { step, isLast, goTo, check } = useSteps(form);
  const [showsSafety, setShowsSafety] = useState(false);
  const isLargeText = useIsLargeText();
  const stepBack = step > 0 ? () => goTo(step - 1) : undefined;

  async function goOn() {
    if (!(await check())) return;
    const type = form.getValues("type");
    if (!isLast) goTo(step + 1);
    else if (meetTypeRules[type].optIn && type !== limits.meet?.type) setShowsSafety(true);
    else submit();
  }

  const lastLabel = needsRetry ? t`Retry` : submitLabel;
  const isOpenTable = !limits.meet && !limits.isForTwo && !form.getValues("private");
  const note = isLast && isOpenTable && <ReachNote form={form} />;
  const footer = (
    <>
      {!isLargeText && note}
      <Button key={step} loading={isSending} onPress={goOn}>
        {isLast ? lastLabel : t`Continue`}
      </Button>
    </>
  );
  return (
    <Page
      key={step}
      title={title}
      backTo="/meets"
      onBack={stepBack}
      actions={<Text variant="muted">{`${step + 1} / ${STEP_COUNT}`}</Text>}
      footer={footer}
    >
      {/* On iOS a swipe would leave the whole form, where Back goes one step. */}
      <Stack.Screen options={{ gestureEnabled: step === 0 }} />
      {step === 0 && <DraftNote draft={props.draft} />}
      {(step > 0 || limits.isLocked) && (
        <PlanSummary form={form} onChange={limits.isLocked ? undefined : () => goTo(0)} />
      )}
      {step === 0 && <PlanStep form={form} limits={limits} />}
      {step === 1 && <TypeStep form={form} limits={limits} />}
      {isLast && <DetailsStep form={form} limits={limits} />}
      {isLargeText && note}
      <SafetySheet
        open={showsSafety}
        onClose={() => setShowsSafety(false)}
        confirmLabel={t`Understood, host it`}
        onConfirm={submit}
      />
    </Page>
  );
}
