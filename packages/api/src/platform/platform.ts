import type { Database } from "@dish/api/db/database";
import type { ServerInfo } from "@dish/domain/server/endpoints";
import type { Logger } from "pino";
import type { Clock } from "./clock";
import type { Identity } from "./identity";
import type { PhotoStore } from "./photo-store";
import type { ReceiptVerifier } from "./receipts";
import type { StreetMap } from "./street-map";

/** Everything outside the code that the services depend on. Commands and tests each build one. */
export interface Platform {
  database: Database;
  clock: Clock;
  photoStore: PhotoStore;
  identity: Identity;
  receiptVerifier: ReceiptVerifier | null;
  logger: Logger;
  /** Signs photo addresses and keys hashes. The same on every server. */
  secret: string;
  site: Site;
  streetMap?: StreetMap;
}

export interface Site extends Pick<ServerInfo, "operator" | "mapStyleUrl" | "demo"> {
  /** Without it, addresses are built on the origin that each request came to. */
  publicUrl: string | null;
  /** How many proxies in front of the server append to `X-Forwarded-For`. */
  trustedProxies: number;
  minAppVersion: string | null;
}
