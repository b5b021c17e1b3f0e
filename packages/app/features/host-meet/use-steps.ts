import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import type { MeetForm, MeetValues } from "./form";

const fieldsOfStep: (keyof MeetValues)[][] = [
  ["dishId", "startsAt", "private", "coHostId"],
  ["type", "choices", "seats"],
  ["title", "outingMinutes", "description", "payer", "language"],
];

export const STEP_COUNT = fieldsOfStep.length;

interface Steps {
  step: number;
  isLast: boolean;
  goTo: (step: number) => void;
  /** Checks this step's fields, and on the last step all of them. */
  check: () => Promise<boolean>;
}

/** An error, the server's too, brings back the step that holds its field. */
export function useSteps(form: MeetForm): Steps {
  const [step, goTo] = useState(0);
  const { errors } = useFormState({ control: form.control });
  const faulty = fieldsOfStep.findIndex((fields) => fields.some((name) => errors[name]));

  useEffect(() => {
    if (faulty >= 0) goTo((current) => Math.min(current, faulty));
  }, [faulty]);

  const isLast = step === STEP_COUNT - 1;
  return { step, isLast, goTo, check: () => form.trigger(isLast ? undefined : fieldsOfStep[step]) };
}
