import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import type { ReactNode } from "react";

interface ProgressLineProps {
  label: string;
  of: { progress: number; pending: number; target: number };
  className?: string;
}

/** What is only on its way takes half its room, so that a full bar always means done. */
export function ProgressLine({ label, of, className }: ProgressLineProps): ReactNode {
  const { progress, pending, target } = of;
  return (
    <ProgressBar
      label={label}
      value={progress}
      pending={pending / 2}
      max={target}
      className={className}
    />
  );
}
