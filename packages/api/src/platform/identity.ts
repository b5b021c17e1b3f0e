import { Problem } from "@dish/api/problem";
import { createRemoteJWKSet, decodeJwt, errors, type JWTVerifyGetKey, jwtVerify } from "jose";
import { z } from "zod";

export interface IdentityProvider {
  name: string;
  issuer: string;
  clientIds: string[];
  /** For a provider in this process. Otherwise the keys are found through discovery. */
  keys?: JWTVerifyGetKey;
}

export interface VerifiedIdentity {
  /** Issuer and subject together: only the pair identifies a person. */
  subject: string;
  nonce: unknown;
  expiresAt: Date;
}

export interface Identity {
  /** As a client that reached the server at `origin` should see them. */
  providers(origin: string): Omit<IdentityProvider, "keys">[];
  verify(idToken: string): Promise<VerifiedIdentity>;
}

const GOOGLE_ISSUER = "https://accounts.google.com";
const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;
const discoverySchema = z.object({ jwks_uri: z.url() });

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  return createRemoteJWKSet(new URL(discoverySchema.parse(await response.json()).jwks_uri));
}

function asProblem(error: unknown): Problem {
  const providerFailed =
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    error.code === errors.JOSEError.code;
  return providerFailed
    ? new Problem("provider_unavailable", "The sign-in provider did not answer.", { cause: error })
    : new Problem("invalid_token", "The ID token is not valid.");
}

export function openIdIdentity(providers: IdentityProvider[]): Identity {
  const discovered = new Map<string, JWTVerifyGetKey>();

  async function keysOf({ issuer, keys }: IdentityProvider): Promise<JWTVerifyGetKey> {
    const found = keys ?? discovered.get(issuer) ?? (await discoverKeys(issuer));
    discovered.set(issuer, found);
    return found;
  }

  async function verify(idToken: string): Promise<VerifiedIdentity> {
    const { iss } = decodeJwt(idToken);
    // Google spells its issuer in two ways.
    const issuer = `https://${iss}` === GOOGLE_ISSUER ? GOOGLE_ISSUER : iss;
    const provider = providers.find((candidate) => candidate.issuer === issuer);
    if (!provider) throw new errors.JWTInvalid("unknown issuer");
    const { payload } = await jwtVerify(idToken, await keysOf(provider), {
      audience: provider.clientIds,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (!payload.sub || !payload.exp) throw new errors.JWTInvalid("no subject or expiry");
    return {
      subject: `${issuer} ${payload.sub}`,
      nonce: payload.nonce,
      expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
    };
  }

  return {
    providers: () => providers.map(({ name, issuer, clientIds }) => ({ name, issuer, clientIds })),
    verify: (idToken) =>
      verify(idToken).catch((error: unknown) => {
        throw asProblem(error);
      }),
  };
}
