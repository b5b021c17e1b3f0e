export function redirectUri(): string {
  return "dishrating://sign-in";
}
