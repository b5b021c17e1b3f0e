import { accountSchema } from "@dish/domain/account/account";
import { endpoint } from "@dish/domain/http/endpoint";
import { z } from "zod";
import { signUpSchema } from "./sign-up";

export const openSession = endpoint({
  method: "post",
  path: "/auth/session",
  summary: "Exchange an OpenID Connect ID token for a session, signing up if asked",
  access: "public",
  changes: [],
  body: z.object({
    idToken: z.string().min(1).max(8192),
    nonce: z.string().max(512).optional(),
    /** A secret of the client's, with which it may send the same token again if no answer came. */
    retryKey: z.string().min(16).max(128).optional(),
    signUp: signUpSchema.optional(),
  }),
  response: z.object({ token: z.string(), user: accountSchema }),
  creates: true,
});

export const endSession = endpoint({
  method: "delete",
  path: "/auth/session",
  summary: "Sign out",
  access: "account",
  changes: [],
});
