import { expect, it } from "vitest";
import { readSettings } from "./settings";

const providers = (issuer: string) => JSON.stringify([{ name: "A", issuer, clientIds: ["app"] }]);

it("needs no setting, and takes an empty one as unset", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: "" })).toEqual({
    PORT: 3000,
    TRUSTED_PROXIES: 0,
    APP_STORE_ROOTS: [],
    ALLOW_SANDBOX_RECEIPTS: false,
    S3_REGION: "us-east-1",
    OIDC_PROVIDERS: [],
    EXTRA_ORIGINS: [],
    ANDROID_FINGERPRINTS: [],
  });
});

it("reduces addresses to origins", () => {
  expect(
    readSettings({
      PUBLIC_URL: "https://Dishes.example/",
      EXTRA_ORIGINS: "https://a.example, https://b.example:8443/",
    }),
  ).toMatchObject({
    PUBLIC_URL: "https://dishes.example",
    EXTRA_ORIGINS: ["https://a.example", "https://b.example:8443"],
  });
});

it.each(["https://id.example", "http://localhost:8080/realm", "http://[::1]:8080"])(
  "takes the issuer %s",
  (issuer) => {
    expect(readSettings({ OIDC_PROVIDERS: providers(issuer) }).OIDC_PROVIDERS).toEqual([
      { name: "A", issuer, clientIds: ["app"] },
    ]);
  },
);

it.each([
  [{ PORT: "eighty" }, "PORT: must be a whole number"],
  [{ PORT: "70000" }, "PORT: must be a whole number"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES: must be a whole number"],
  [{ PUBLIC_URL: "dishes.example" }, "PUBLIC_URL: must be an http or https address"],
  [{ PUBLIC_URL: "https://dishes.example/app" }, "PUBLIC_URL: must be an origin"],
  [{ DATABASE_URL: "postgres://db.example/dishes" }, "SECRET: must be set with DATABASE_URL"],
  [{ DATABASE_URL: "mysql://db.example/dishes" }, "DATABASE_URL: must start with postgres://"],
  [{ OIDC_PROVIDERS: "google" }, "OIDC_PROVIDERS: must be JSON"],
  [{ OIDC_PROVIDERS: '[{"name":"A"}]' }, "OIDC_PROVIDERS[0].clientIds"],
  [{ OIDC_PROVIDERS: providers("nowhere") }, "OIDC_PROVIDERS[0].issuer: must be an http"],
  [{ OIDC_PROVIDERS: providers("http://id.example") }, "issuer: must be https"],
  [{ OIDC_PROVIDERS: providers("http://localhost.example") }, "issuer: must be https"],
  [{ S3_BUCKET: "photos" }, "S3_ENDPOINT: must be set with S3_BUCKET"],
  [{ MAP_STYLE_URL: "file:///style.json" }, "MAP_STYLE_URL: must be an http"],
  [{ REVIEW_CHECK_DAYS: "0" }, "REVIEW_CHECK_DAYS: must be a whole number from 1"],
  [{ MIN_APP_VERSION: "2" }, "MIN_APP_VERSION: must look like 1.2.0"],
  [{ ANDROID_PACKAGE: "com.example.app" }, "ANDROID_FINGERPRINTS: must be set with"],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL"],
])("names what is wrong with %o", (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

it("names every fault at once, without the values", () => {
  expect(() => readSettings({ PORT: "x", SECRET: "hunter2" })).toThrow(
    /^Check these settings:\n {2}PORT: .*\n {2}SECRET: must have at least 32 characters$/,
  );
});
