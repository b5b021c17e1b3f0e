import { z } from "zod";
import { endpoint } from "../http/endpoint";
import { idSchema } from "../http/fields";

export const uploadMedia = endpoint({
  method: "post",
  path: "/media",
  summary: "Upload a picture, to attach to a review, a profile or a claim within a day",
  access: "member",
  upload: true,
  response: z.object({ id: idSchema, url: z.string() }),
  creates: true,
});
