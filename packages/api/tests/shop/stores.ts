import { createPrivateKey, generateKeyPairSync, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { jwtVerify, SignJWT } from "jose";
import { certificateIn } from "../support/certificates";

// Stand-ins written from the stores' documentation, with keys of their own.

export const APP = "example.dishes";
const RECEIPT_SIGNER = "1.2.840.113635.100.6.11.1=ASN1:NULL";
const DEVELOPER_RELATIONS = "1.2.840.113635.100.6.2.1=ASN1:NULL";

/** With `asDeveloper`, the chain is the same but the leaf is not the App Store's own. */
export function appleSigner(folder: string, root, { asDeveloper = false } = {}) {
  const intermediate = certificateIn(folder, { issuer: root, extensions: [DEVELOPER_RELATIONS] });
  const extensions = asDeveloper ? [] : [RECEIPT_SIGNER];
  const leaf = certificateIn(folder, { issuer: intermediate, extensions });
  const x5c = [leaf, intermediate, root].map(({ cert }) =>
    new X509Certificate(readFileSync(cert)).raw.toString("base64"),
  );
  return (payload: object) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: "ES256", x5c })
      .sign(createPrivateKey(readFileSync(leaf.key)));
}

export async function startPlay() {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const play = {
    /** By the path under `purchases/`. A number is a status, and a promise a slow answer. */
    answers: new Map<string, unknown>(),
    asked: [] as string[],
  };

  async function answerTo(request) {
    if (request.url === "/token") {
      const assertion = new URLSearchParams(await text(request)).get("assertion");
      const { payload } = await jwtVerify(assertion, publicKey, { audience: `${apiOrigin}/token` });
      const isForPlay = payload.scope === "https://www.googleapis.com/auth/androidpublisher";
      return isForPlay ? { access_token: "granted", expires_in: 3600 } : 400;
    }
    if (request.headers.authorization !== "Bearer granted") return 401;
    const path = request.url.replace(`/androidpublisher/v3/applications/${APP}/purchases/`, "");
    play.asked.push(path);
    return play.answers.get(path) ?? (path.startsWith("voided") ? {} : 404);
  }

  const server = createServer(async (request, response) => {
    const answer = await answerTo(request).catch(() => 400);
    response.writeHead(typeof answer === "number" ? answer : 200).end(JSON.stringify(answer));
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const apiOrigin = `http://127.0.0.1:${server.address().port}`;
  const serviceAccount = {
    client_email: "server@example.test",
    private_key: privateKey,
    token_uri: `${apiOrigin}/token`,
  };
  return { ...play, options: { packageName: APP, serviceAccount, apiOrigin } };
}
