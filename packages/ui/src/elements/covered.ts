import { createContext } from "react";

/** True inside a screen that another has covered. The app's navigators provide it. */
export const IsCovered = createContext(false);
