import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { canRun } from "../../../../scripts/programs.mjs";

export const hasOpenssl = canRun(
  "The tests on certificates",
  "OpenSSL",
  spawnSync("openssl", ["version"]).stdout?.toString(),
);

/** Self-signed unless it has an `issuer`. Gives the two files. */
export function certificateIn(folder: string, { issuer, extensions = [] } = {}) {
  const name = randomUUID();
  const [cert, key] = [`${folder}/${name}.pem`, `${folder}/${name}.key`];
  execFileSync(
    "openssl",
    [
      ..."req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2".split(" "),
      ...["-subj", `/CN=${name}`, "-out", cert, "-keyout", key],
      ...(issuer ? ["-CA", issuer.cert, "-CAkey", issuer.key] : []),
      ...extensions.flatMap((extension) => ["-addext", extension]),
    ],
    { stdio: "ignore" },
  );
  return { cert, key };
}
