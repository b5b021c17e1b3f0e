import { i18n } from "@lingui/core";
import { serverUrl } from "./server";

/** The address of one of the website's pages, in the app's language. */
export function sitePage(path: string): string {
  return `${serverUrl()}${path}?lang=${i18n.locale}`;
}
