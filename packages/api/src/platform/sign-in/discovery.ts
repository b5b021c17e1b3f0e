import { z } from "zod";

export const PROVIDER_TIMEOUT_MS = 5000;

const discoverySchema = z.object({
  issuer: z.string().optional(),
  jwks_uri: z.url(),
  id_token_signing_alg_values_supported: z.array(z.string()).optional(),
});

export const withoutFinalSlash = (issuer: string): string => issuer.replace(/\/$/, "");

export async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url, { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.json();
}

export function discoveryUrlOf(issuer: string): string {
  return `${withoutFinalSlash(issuer)}/.well-known/openid-configuration`;
}

export async function discover(issuer: string): Promise<z.output<typeof discoverySchema>> {
  return discoverySchema.parse(await fetchJson(discoveryUrlOf(issuer)));
}
