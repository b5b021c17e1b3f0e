import { endpoint } from "../http/endpoint";
import { accountSchema } from "./account";

export const getAccount = endpoint({
  method: "get",
  path: "/account",
  summary: "One's own account",
  access: "account",
  response: accountSchema,
});
