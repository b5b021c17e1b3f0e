import { claimContent } from "./claim-moderation";
import { replyContent } from "./reply-moderation";

export const businessContent = { reply: replyContent, claim: claimContent };
