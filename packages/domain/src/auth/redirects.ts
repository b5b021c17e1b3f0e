/** Where a sign-in may return to: the phone app, its browser build and the website. */
export function redirectUrisAt(origin: string): string[] {
  return ["dishrating://sign-in", `${origin}/app/sign-in`, `${origin}/signed-in`];
}
