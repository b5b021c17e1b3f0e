import { codeWords } from "@dish/app/utils/api/problem-words";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { Send } from "@dish/ui/src/icons/send";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { WifiOff } from "@dish/ui/src/icons/wifi-off";
import type { Tone } from "@dish/ui/src/theme/tones";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { t } from "@lingui/core/macro";
import { match } from "ts-pattern";
import type { ReviewDraft } from "./drafts";

export interface DraftState {
  icon: Icon;
  tone: Tone;
  title: string;
  message: string;
}

export function stateOf({ stage, failure }: ReviewDraft, isSending: boolean): DraftState {
  if (isSending)
    return {
      icon: Send,
      tone: "teal",
      title: t`Sending`,
      message: t`It goes on if you leave this screen.`,
    };
  const why = failure && failure !== "offline" ? codeWords(failure) : undefined;
  return match<ReviewDraft["stage"], DraftState>(stage)
    .with("writing", "withdrawn", () => ({
      icon: Pencil,
      tone: "neutral",
      title: t`Draft`,
      message: t`Not submitted yet.`,
    }))
    .with("needs_place", () => ({
      icon: MapPin,
      tone: "gold",
      title: t`Saved, waiting for its place`,
      message: t`Choose the place once you are online, and it is sent.`,
    }))
    .with("needs_dish", () => ({
      icon: Utensils,
      tone: "gold",
      title: t`Saved, waiting for its dish`,
      message: t`This place lists a dish with a similar name. Say whether it is yours.`,
    }))
    .with("queued", () => ({
      icon: WifiOff,
      tone: "gold",
      title: t`Saved on this device`,
      message: why ?? t`It will be sent by itself as soon as the connection allows.`,
    }))
    .with("refused", () => ({
      icon: CircleAlert,
      tone: "warning",
      title: t`Not accepted`,
      message: why ?? "",
    }))
    .exhaustive();
}
