import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";

export const FRIEND_LINK_DAYS = 7;

export const friendLinkSchema = z.object({
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
});

export type FriendLink = z.output<typeof friendLinkSchema>;

export const friendshipSchema = z.object({
  userA: idSchema,
  userB: idSchema,
  createdAt: instantSchema,
});

export type Friendship = z.output<typeof friendshipSchema>;
