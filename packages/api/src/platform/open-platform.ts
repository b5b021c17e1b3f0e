import { randomUUID } from "node:crypto";
import path from "node:path";
import type { Database, OnBackgroundError } from "@dish/api/db/database";
import type { Logger } from "pino";
import { systemClock } from "./clock";
import { blame, reasonOf } from "./command-error";
import { generatedSecret, lockDataFolder } from "./data-folder";
import { filePhotoStore } from "./file-photo-store";
import { openIdIdentity } from "./identity";
import { createLogger } from "./logger";
import type { PhotoStore } from "./photo-store";
import type { Platform } from "./platform";
import { s3PhotoStore } from "./s3-photo-store";
import type { Settings } from "./settings";
import { openStores } from "./stores/open-stores";
import { openStreetMap } from "./street-map";

export const databaseIn = (dataFolder: string) => path.join(dataFolder, "database");

function warnIn(logger: Logger): OnBackgroundError {
  return (err) => logger.warn({ err }, "database error in the background");
}

async function openPostgres(url: string, logger: Logger): Promise<Database> {
  const { openPostgresDatabase } = await import("@dish/api/db/postgres");
  const { remedyFor } = await import("@dish/api/db/postgres-remedies");
  return openPostgresDatabase(url, warnIn(logger)).catch((error: unknown) => {
    const remedy = remedyFor(error, url);
    throw remedy ? new Error(`${reasonOf(error)}.\n${remedy}`) : error;
  });
}

async function openEmbedded(dataFolder: string, logger: Logger): Promise<Database> {
  function onFatal(err: Error): never {
    logger.fatal({ err }, "the database cannot go on");
    process.exit(1);
  }

  const unlock = lockDataFolder(dataFolder);
  try {
    const { openEmbeddedDatabase } = await import("@dish/api/db/embedded");
    const folder = databaseIn(dataFolder);
    const database = await openEmbeddedDatabase({ folder, onError: warnIn(logger), onFatal });
    return { ...database, close: () => database.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

export async function openPhotoStore(settings: Settings, dataFolder: string): Promise<PhotoStore> {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket = "",
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId = "",
    S3_SECRET_ACCESS_KEY: secretAccessKey = "",
  } = settings;
  if (!endpoint) return filePhotoStore(path.join(dataFolder, "photos"));
  const store = s3PhotoStore({ endpoint, bucket, region, accessKeyId, secretAccessKey });
  // A read, so that a full store does not keep the server from starting.
  await store.get(randomUUID()).catch(blame("Check the S3_* settings"));
  return store;
}

export function dataFolderOf(settings: Settings, demo: boolean): string {
  return path.resolve(settings.DATA_DIR ?? (demo ? "data-demo" : "data"));
}

/** The real service's platform, to which the demo adds. Closing its database frees everything. */
export async function openPlatform(settings: Settings, demo: boolean): Promise<Platform> {
  const logger = createLogger(settings.LOG_LEVEL ?? (demo ? "warn" : "info"));
  const dataFolder = dataFolderOf(settings, demo);
  const streetMap = settings.MAP_FILE
    ? await openStreetMap(settings.MAP_FILE).catch(blame("Check MAP_FILE"))
    : undefined;
  const receiptVerifier = await openStores(settings);
  const photoStore = await openPhotoStore(settings, dataFolder);
  const database = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, logger).catch(blame("Check DATABASE_URL"))
    : openEmbedded(dataFolder, logger).catch(blame(`Check DATA_DIR (${dataFolder})`)));

  return {
    database,
    photoStore,
    streetMap,
    logger,
    clock: systemClock,
    identity: openIdIdentity(settings.OIDC_PROVIDERS),
    receiptVerifier,
    secret: settings.SECRET ?? (await generatedSecret(dataFolder)),
    site: {
      publicUrl: settings.PUBLIC_URL ?? null,
      trustedProxies: settings.TRUSTED_PROXIES,
      minAppVersion: settings.MIN_APP_VERSION ?? null,
      mapStyleUrl: settings.MAP_STYLE_URL ?? null,
      operator: {
        name: settings.OPERATOR_NAME ?? null,
        contact: settings.OPERATOR_CONTACT ?? null,
        governingLaw: settings.GOVERNING_LAW,
        reviewCheckDays: settings.REVIEW_CHECK_DAYS,
      },
      demo: null,
    },
  };
}
