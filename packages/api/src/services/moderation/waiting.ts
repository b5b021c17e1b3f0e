import { replies } from "@dish/api/db/schema/business";
import { queueEntries, reports } from "@dish/api/db/schema/moderation";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { reportIsOpen } from "@dish/api/services/queue/reports";
import { type SQL, sql } from "drizzle-orm";

const replyHasItsReview = sql`exists (
  select from ${replies} join ${reviews} on ${reviews.id} = ${replies.reviewId}
  where ${replies.id} = ${queueEntries.targetId} and ${reviewIsApproved}
)`;

/** What a suspended person sent is held back, and returns if the suspension is lifted. */
export function entryWaitsFor(moderatorId: string): SQL {
  return sql`(${queueEntries.state} = 'waiting'
    and (${queueEntries.kind} <> 'claim' or ${queueEntries.authorId} <> ${moderatorId})
    and (${queueEntries.kind} <> 'reply' or ${replyHasItsReview})
    and ${queueEntries.authorId} not in (
      select ${users.id} from ${users} where ${users.suspendedAt} is not null
    ))`;
}

/** Reports about oneself are for another moderator, who alone should know of them. */
export function reportWaitsFor(moderatorId: string): SQL {
  return sql`(${reportIsOpen} and ${reports.personId} is distinct from ${moderatorId})`;
}
