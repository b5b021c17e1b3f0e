import { X509Certificate } from "node:crypto";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";

// Apple's root also vouches for every developer, so a chain must bear the App Store's own two
// extensions. Node lists no extensions, so their identifiers are looked for as DER.
/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNER = Buffer.from("060a2a864886f76364060b01", "hex");
/** 1.2.840.113635.100.6.2.1 */
const DEVELOPER_RELATIONS = Buffer.from("060a2a864886f76364060201", "hex");

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate, at: Date): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey) &&
    [certificate, issuer].every(
      ({ validFrom, validTo }) => new Date(validFrom) <= at && at <= new Date(validTo),
    )
  );
}

/** Undefined unless the App Store signed it. The root that comes with it counts for nothing. */
export async function signedByApple(jws: string, roots: X509Certificate[]): Promise<unknown> {
  try {
    const [leaf, intermediate] = (decodeProtectedHeader(jws).x5c ?? [])
      .slice(0, 2)
      .map((der) => new X509Certificate(Buffer.from(der, "base64")));
    const payload = decodeJwt(jws);
    // As of its signing, so that a purchase delivered late outlives its certificate.
    const signedAt = new Date(Number(payload.signedDate));
    const isTrusted =
      leaf?.raw.includes(RECEIPT_SIGNER) &&
      intermediate?.raw.includes(DEVELOPER_RELATIONS) &&
      isIssuedBy(leaf, intermediate, signedAt) &&
      roots.some((root) => isIssuedBy(intermediate, root, signedAt));
    if (!leaf || !isTrusted) return undefined;
    await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
    return payload;
  } catch {
    return undefined;
  }
}
