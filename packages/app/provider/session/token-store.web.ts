export function readToken(key: string): string | null {
  return localStorage.getItem(key);
}

export function writeToken(key: string, token: string): void {
  localStorage.setItem(key, token);
}

export async function deleteToken(key: string): Promise<void> {
  localStorage.removeItem(key);
}
