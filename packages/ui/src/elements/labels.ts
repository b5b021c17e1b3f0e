import { createContext } from "react";

/** The few words that the kit says by itself. The app provides them in the person's language. */
export const KitLabels = createContext({
  close: "Close",
  cancel: "Cancel",
  done: "Done",
  locale: "en-GB",
});
