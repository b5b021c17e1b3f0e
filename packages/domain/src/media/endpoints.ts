import { endpoint } from "@dish/domain/http/endpoint";
import { idSchema } from "@dish/domain/http/fields";
import { z } from "zod";

export const uploadMedia = endpoint({
  method: "post",
  path: "/media",
  summary: "Upload a picture, to attach to a review, a profile or a claim within a day",
  access: "member",
  changes: [],
  upload: true,
  response: z.object({ id: idSchema, url: z.string() }),
  creates: true,
});
