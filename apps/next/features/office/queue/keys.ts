import type { Options } from "react-hotkeys-hook";

export const deskKeys: Options = {
  useKey: true,
  // Focus often rests on a filter chip, which is a radio.
  enableOnFormTags: ["radio"],
  // A key that is held down must not decide what nobody has seen, nor one meant for a dialog.
  ignoreEventWhen: (event) => document.querySelector("[role=dialog]") !== null || event.repeat,
};
