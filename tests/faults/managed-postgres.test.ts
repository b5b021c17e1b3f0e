import { chownSync, statSync } from "node:fs";
import { certificateIn, hasOpenssl } from "@dish/api/tests/support/certificates";
import { runSql } from "@dish/api/tests/support/postgres-cluster";
import { describe, expect, it } from "vitest";
import { createSite, hasPostgres, ownCluster } from "../support/site";

describe.runIf(hasPostgres)("on a managed PostgreSQL", () => {
  it("gives a role that does not own the database the grants to ask for", async () => {
    const site = await createSite("postgres");
    const asOwner = site.env.DATABASE_URL;
    await runSql(asOwner, "create role guest login");
    site.env.DATABASE_URL = asOwner.replace("postgres@", "guest@");

    const { code, output } = await site.run("serve");
    expect([code, output]).toEqual([1, expect.stringContaining("permission denied")]);
    await runSql(asOwner, /run: (.*)/.exec(output)[1]);
    await site.succeed("reindex");
  });

  it.runIf(hasOpenssl)("names two ways past a certificate that it cannot check", async () => {
    const site = await createSite("postgres");
    const admin = (await ownCluster()).urlOf("postgres");
    const [{ data_directory: folder }] = await runSql(admin, "show data_directory");
    const { cert, key } = certificateIn(folder, { extensions: ["subjectAltName=DNS:localhost"] });
    const { uid, gid } = statSync(folder);
    chownSync(key, uid, gid);
    for (const setting of [`ssl_cert_file = '${cert}'`, `ssl_key_file = '${key}'`, "ssl = on"]) {
      await runSql(admin, `alter system set ${setting}`);
    }
    await runSql(admin, "select pg_reload_conf()");
    const url = `${site.env.DATABASE_URL.replace("127.0.0.1", "localhost")}?sslmode=require`;

    site.env.DATABASE_URL = url;
    expect(await site.run("serve")).toEqual({
      code: 1,
      output: expect.stringMatching(/self-signed.*sslrootcert=FILE.*uselibpqcompat=true/s),
    });
    for (const remedy of [`sslrootcert=${cert}`, "uselibpqcompat=true"]) {
      site.env.DATABASE_URL = `${url}&${remedy}`;
      await site.succeed("reindex");
    }
  });
});
