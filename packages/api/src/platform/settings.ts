import { z } from "zod";
import { CommandError } from "./command-error";
import { isLoopback } from "./loopback";
import { isRelayed } from "./sign-in/provider";

const webAddress = z.url({
  protocol: /^https?$/,
  error: "must be an http or https address",
  abort: true,
});

const origin = webAddress
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, "must be an origin, with no path")
  .transform((url) => url.origin);

function wholeNumber(most: number, least = 0) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

function commaList<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);
}

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON: [{ "name": …, "issuer": …, "clientIds": […] }]');
    return z.NEVER;
  }
});

const provider = z.strictObject({
  name: z.string().min(1),
  issuer: webAddress.refine(
    (issuer) => new URL(issuer).protocol === "https:" || isLoopback(new URL(issuer).hostname),
    "must be https, or http on loopback",
  ),
  clientIds: z.array(z.string().min(1)).min(1),
  clientSecret: z.string().min(1).optional(),
  appleKey: z.strictObject({ teamId: z.string(), keyId: z.string(), file: z.string() }).optional(),
});

const packageName = z.string().regex(/^\w+(\.\w+)+$/, "must look like com.example.app");

const settingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: wholeNumber(65_535).default(3000),
  PUBLIC_URL: origin.optional(),
  TRUSTED_PROXIES: wholeNumber(10).default(0),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  SECRET: z.string().min(32, "must have at least 32 characters").optional(),
  OIDC_PROVIDERS: json.pipe(z.array(provider)).default([]),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket's name")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MAP_FILE: z.string().optional(),
  MAP_STYLE_URL: webAddress.optional(),
  EXTRA_ORIGINS: commaList(origin),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  GOVERNING_LAW: z.string().optional(),
  REVIEW_CHECK_DAYS: wholeNumber(365, 1).optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must look like 1.2.0")
    .optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, "must look like TEAM123456.com.example.app")
    .optional(),
  ANDROID_PACKAGE: packageName.optional(),
  ANDROID_FINGERPRINTS: commaList(
    z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must be a SHA-256 such as 14:6D:…:E5"),
  ),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_ROOTS: commaList(z.string()),
  PLAY_PACKAGE: packageName.optional(),
  PLAY_KEY_FILE: z.string().optional(),
  ALLOW_SANDBOX_RECEIPTS: z.stringbool({ error: "must be true or false" }).default(false),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export const SETTING_NAMES = settingsSchema.keyof().options;

const SET_TOGETHER = [
  ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["APP_STORE_BUNDLE_ID", "APP_STORE_ROOTS"],
  ["PLAY_PACKAGE", "PLAY_KEY_FILE"],
  ["ANDROID_PACKAGE", "ANDROID_FINGERPRINTS"],
];

function missingCompanions(given: Record<string, unknown>): string[] {
  const faults = SET_TOGETHER.flatMap((names) => {
    const set = names.find((name) => name in given);
    const unset = names.filter((name) => !(name in given));
    return set ? unset.map((name) => `${name}: must be set with ${set}`) : [];
  });
  if (given.DATABASE_URL && !given.SECRET) {
    faults.push("SECRET: must be set with DATABASE_URL, so that all servers share it");
  }
  return faults;
}

/** Names every wrong setting at once, and never repeats a value. An empty one counts as unset. */
export function readSettings(env: Record<string, string | undefined> = process.env): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => `${z.core.toDotPath(path)}: ${message}`),
    ...missingCompanions(given),
  ];
  if (data?.OIDC_PROVIDERS.some(isRelayed) && !data.PUBLIC_URL) {
    faults.push("PUBLIC_URL: must be set for a provider with a secret, which redirects there");
  }
  if (data && faults.length === 0) return data;
  throw new CommandError(["Check these settings:", ...faults].join("\n  "));
}
