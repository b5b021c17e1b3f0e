import { type ReactNode, useState } from "react";
import type { Proof } from "./authorize";
import { Onboarding } from "./onboarding";
import { Welcome } from "./welcome";

/** Signs someone in, and up if they are new. It fills the screen and imports no router. */
export function SignInFlow(): ReactNode {
  const [newcomer, setNewcomer] = useState<Proof>();
  if (!newcomer) return <Welcome onNoAccount={setNewcomer} />;
  return <Onboarding proof={newcomer} onLeave={() => setNewcomer(undefined)} />;
}
