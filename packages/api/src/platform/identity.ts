import { createHash } from "node:crypto";
import { Problem } from "@dish/api/problem";
import { createRemoteJWKSet, decodeJwt, errors, type JWTVerifyGetKey, jwtVerify } from "jose";
import { discover, withoutFinalSlash } from "./sign-in/discovery";
import {
  GOOGLE_ISSUER,
  type IdentityProvider,
  isRelayed,
  SHARED_SECRET_REMEDY,
} from "./sign-in/provider";

export interface VerifiedIdentity {
  /** Issuer and subject together: only the pair identifies a person. */
  subject: string;
  nonce: unknown;
  expiresAt: Date;
  /** The same for every spelling of one token, which opens one session. */
  tokenId: string;
  /** What revokes the sign-in at its provider when the account closes. */
  grant?: { relayId: string; refreshToken: string };
}

export interface Identity {
  /** As a client that reached the server at `origin` should see them. */
  providers(origin: string): Pick<IdentityProvider, "name" | "issuer" | "clientIds">[];
  relayed(relayId: string): IdentityProvider | undefined;
  verify(idToken: string): Promise<VerifiedIdentity>;
}

export const RELAY_PATH = "/auth/relays";
const CLOCK_TOLERANCE_SECONDS = 30;

function relayIdOf({ issuer, clientIds }: IdentityProvider): string {
  const client = `${withoutFinalSlash(issuer)} ${clientIds[0]}`;
  return createHash("sha256").update(client).digest("hex").slice(0, 12);
}

function asProblem(error: unknown): Problem {
  const providerFailed =
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    error.code === errors.JOSEError.code;
  return providerFailed
    ? new Problem("provider_unavailable", "The sign-in provider did not answer.", { cause: error })
    : new Problem("invalid_token", `The ID token is not valid: ${error.message}.`);
}

export function openIdIdentity(providers: IdentityProvider[]): Identity {
  const discovered = new Map<string, JWTVerifyGetKey>();

  async function keysOf({ issuer, keys }: IdentityProvider): Promise<JWTVerifyGetKey> {
    const found =
      keys ??
      discovered.get(issuer) ??
      createRemoteJWKSet(new URL((await discover(issuer)).jwks_uri));
    discovered.set(issuer, found);
    return found;
  }

  async function verify(idToken: string): Promise<VerifiedIdentity> {
    const iss = String(decodeJwt(idToken).iss);
    // Google spells its issuer in two ways.
    const issuer = `https://${iss}` === GOOGLE_ISSUER ? GOOGLE_ISSUER : iss;
    const provider = providers.find(
      (listed) => withoutFinalSlash(listed.issuer) === withoutFinalSlash(issuer),
    );
    if (!provider) throw new errors.JWTInvalid("its issuer is not among OIDC_PROVIDERS");
    const keys: JWTVerifyGetKey = async (header, token) => {
      if (header.alg.startsWith("HS")) {
        throw new errors.JWTInvalid(`"${provider.name}" ${SHARED_SECRET_REMEDY}`);
      }
      return (await keysOf(provider))(header, token);
    };
    const { payload } = await jwtVerify(idToken, keys, {
      audience: provider.clientIds,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (!payload.sub || !payload.exp) throw new errors.JWTInvalid("no subject or expiry");
    return {
      subject: `${issuer} ${payload.sub}`,
      nonce: payload.nonce,
      expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
      tokenId: idToken.slice(0, idToken.lastIndexOf(".")),
    };
  }

  return {
    providers: (origin) =>
      providers.map((provider) => ({
        name: provider.name,
        clientIds: provider.clientIds,
        issuer: isRelayed(provider)
          ? `${origin}${RELAY_PATH}/${relayIdOf(provider)}`
          : provider.issuer,
      })),
    relayed: (relayId) => providers.filter(isRelayed).find((one) => relayIdOf(one) === relayId),
    verify: (idToken) =>
      verify(idToken).catch((error: unknown) => {
        throw asProblem(error);
      }),
  };
}
