import { endpoint } from "@dish/domain/http/endpoint";
import { instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";
import { accountSchema } from "./account";
import { accountChangesSchema } from "./changes";

export const getAccount = endpoint({
  method: "get",
  path: "/account",
  summary: "One's own account",
  access: "account",
  shows: ["account", "coins"],
  response: accountSchema,
});

export const updateAccount = endpoint({
  method: "patch",
  path: "/account",
  summary: "Change one's preferences, or send a name, a bio or a photo to be checked",
  access: "account",
  changes: ["account", "meets", "moderation", "people"],
  body: accountChangesSchema,
  response: accountSchema,
});

export const closeAccount = endpoint({
  method: "delete",
  path: "/account",
  summary: "Close one's account at once, forfeiting coins and Premium",
  access: "account",
  changes: [],
  query: z.object({ deleteReviews: z.enum(["true", "false"]).optional() }),
});

export const exportAccount = endpoint({
  method: "get",
  path: "/account/export",
  summary: "Everything that the service holds about oneself, one member per subject",
  access: "account",
  shows: [],
  costly: true,
  limit: { allowed: 5, per: "hour" },
  response: z.looseObject({ exportedAt: instantSchema, account: accountSchema }),
});
