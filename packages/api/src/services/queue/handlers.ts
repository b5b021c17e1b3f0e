import type { ViewerContext } from "@dish/api/services/core/context";
import type { Counter } from "@dish/domain/achievements/catalogue";
import type { ContentCard, ReportGroup } from "@dish/domain/moderation/endpoints";
import type { ReportAction, ReportTargetType } from "@dish/domain/moderation/kinds";

export interface Submission {
  targetId: string;
  authorId: string;
}

/** What the author's `moderation.result` says the content was about. */
export interface ResultSubject {
  subject?: string;
  dishId?: string;
  placeId?: string;
}

/** What one kind of content adds to the queue. The author's row is locked during a decision. */
export interface ContentHandler {
  /** For a lock that must be taken before any row's. */
  lockFirst?(context: ViewerContext): Promise<void>;
  /** The author's achievement counters that an approval can raise. */
  raises?: Counter[];
  /** For many targets in one query, by target id. */
  cards(context: ViewerContext, targetIds: string[]): Promise<Map<string, ContentCard>>;
  approve(context: ViewerContext, submission: Submission): Promise<ResultSubject>;
  reject(context: ViewerContext, submission: Submission, reason: string): Promise<ResultSubject>;
}

export type ReportedTarget = NonNullable<ReportGroup["target"]>;

/** What one kind of target adds to reports. */
export interface ReportHandler<Type extends ReportTargetType = ReportTargetType> {
  /** Throws `not_found` unless the reporter can see the target, whose id a merge may have changed. */
  requireVisible(context: ViewerContext, targetId: string): Promise<{ id: string }>;
  /** For many targets in one query, by target id. One that is gone is left out. */
  cards(context: ViewerContext, targetIds: string[]): Promise<Map<string, ReportedTarget>>;
  /** Also tells whoever it affects, with the reason. */
  act(
    context: ViewerContext,
    targetId: string,
    action: ReportAction<Type>,
    reason: string,
  ): Promise<void>;
}
