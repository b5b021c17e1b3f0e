import { z } from "zod";
import { endpoint } from "../http/endpoint";
import { instantSchema } from "../http/fields";
import { accountSchema } from "./account";
import { accountChangesSchema } from "./changes";

export const getAccount = endpoint({
  method: "get",
  path: "/account",
  summary: "One's own account",
  access: "account",
  response: accountSchema,
});

export const updateAccount = endpoint({
  method: "patch",
  path: "/account",
  summary: "Change one's preferences, or send a bio or a photo to be checked",
  access: "account",
  body: accountChangesSchema,
  response: accountSchema,
});

export const closeAccount = endpoint({
  method: "delete",
  path: "/account",
  summary: "Close one's account at once, forfeiting coins and Premium",
  access: "account",
  query: z.object({ deleteReviews: z.enum(["true", "false"]).optional() }),
});

export const exportAccount = endpoint({
  method: "get",
  path: "/account/export",
  summary: "Everything that the service holds about oneself, one member per subject",
  access: "account",
  response: z.looseObject({ exportedAt: instantSchema, account: accountSchema }),
});
