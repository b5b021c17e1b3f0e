import { Onboarding } from "@dish/app/components/sign-in/onboarding";
import { List } from "@dish/ui/src/elements/list";

const screens = require.context("../../../packages/app/features", true, /screen\.tsx$/);

export const parts = Object.assign({ List, Onboarding }, ...screens.keys().map(screens));
