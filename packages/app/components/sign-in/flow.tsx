import { type ReactNode, useState } from "react";
import type { Proof } from "./authorize";
import { Onboarding } from "./onboarding";
import { Welcome } from "./welcome";

interface SignInFlowProps {
  /** In place of the sign-up, where an account would be of no use. */
  onNoAccount?: () => void;
}

/** Signs someone in, and up if they are new. It fills the screen and imports no router. */
export function SignInFlow({ onNoAccount }: SignInFlowProps): ReactNode {
  const [newcomer, setNewcomer] = useState<Proof>();
  if (!newcomer) return <Welcome onNoAccount={onNoAccount ?? setNewcomer} />;
  return <Onboarding proof={newcomer} onLeave={() => setNewcomer(undefined)} />;
}
