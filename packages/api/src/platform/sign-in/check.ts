import { reasonOf } from "@dish/api/platform/command-error";
import type { Logger } from "pino";
import { z } from "zod";
import { clientSecretOf } from "./client-secret";
import { discover, fetchJson, withoutFinalSlash } from "./discovery";
import { type IdentityProvider, isRelayed, SHARED_SECRET_REMEDY } from "./provider";

const keySetSchema = z.object({ keys: z.array(z.unknown()) });

async function faultOf(provider: IdentityProvider): Promise<string | undefined> {
  const keyFault = await clientSecretOf(provider).then(() => undefined, reasonOf);
  if (keyFault) return `has an appleKey that cannot be read: ${keyFault}`;

  const found = await discover(provider.issuer);
  const { issuer = provider.issuer, id_token_signing_alg_values_supported: algorithms } = found;
  if (withoutFinalSlash(issuer) !== withoutFinalSlash(provider.issuer)) {
    return `calls itself ${issuer}, so its tokens are refused. Give exactly that as its issuer`;
  }
  if (!isRelayed(provider)) {
    const signsWithSecret =
      algorithms?.every((algorithm) => /^(HS|none)/.test(algorithm)) ||
      keySetSchema.parse(await fetchJson(found.jwks_uri)).keys.length === 0;
    if (signsWithSecret) return SHARED_SECRET_REMEDY;
  }
  if (issuer === provider.issuer) return undefined;
  return `calls itself ${issuer}, which differs by a final slash. Both are accepted`;
}

/** Logs what is wrong with each provider. None stops the server: the others may work. */
export async function checkProviders(
  providers: IdentityProvider[],
  logger: Pick<Logger, "warn">,
): Promise<void> {
  const down = (error: unknown) => `did not answer (${reasonOf(error)}). Each sign-in tries again`;
  await Promise.all(
    providers.map(async (provider) => {
      const fault = await faultOf(provider).catch(down);
      if (fault) logger.warn(`The sign-in provider "${provider.name}" ${fault}.`);
    }),
  );
}
