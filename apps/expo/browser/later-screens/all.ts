import { Onboarding } from "@dish/app/components/sign-in/onboarding";
import { List } from "@dish/ui/src/elements/list";
import type { ComponentType } from "react";

const screens = import.meta.glob("../../../../packages/app/features/*/*screen.tsx", {
  eager: true,
});

export const parts: Record<string, ComponentType> = Object.assign(
  { List, Onboarding },
  ...Object.values(screens),
);
