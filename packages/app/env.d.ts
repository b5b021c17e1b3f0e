/** Written by `lingui compile`, which every build runs first. */
declare module "*/locales/compiled/fr" {
  export const messages: import("@lingui/core").Messages;
}
