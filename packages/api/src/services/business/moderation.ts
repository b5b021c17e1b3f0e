import type { ContentHandler } from "../moderation/handlers";

export const businessContent: { reply?: ContentHandler; claim?: ContentHandler } = {};
