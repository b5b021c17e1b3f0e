import { photoAtSize } from "@dish/domain/media/photos";
import type { QueueEntry } from "@dish/domain/moderation/endpoints";
import { ContentDetails } from "@dish/next/features/office/content-details";
import { flagNames, momentWords, subjectNames } from "@dish/next/features/office/words";
import { Badge } from "@dish/ui/src/elements/badge";
import { Photo } from "@dish/ui/src/elements/photo";
import { Flag } from "@dish/ui/src/icons/flag";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { EarlierPicture, SimilarDishes } from "./review-clues";

/** A claim's proof is a document, which has to be read. */
export function photoToJudge({ photoUrl, kind }: QueueEntry): string | null {
  return photoUrl && photoAtSize(photoUrl, kind === "claim" ? "large" : "medium");
}

export function EntryCard({
  entry,
  children,
}: {
  entry: QueueEntry;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const { kind, author, flags, createdAt } = entry;
  const photo = photoToJudge(entry);
  return (
    <article
      aria-label={t`Waiting for a decision`}
      className="overflow-hidden rounded-xl border border-border bg-card"
    >
      <div className="flex flex-col md:min-h-[352px] md:flex-row">
        {photo && (
          <a
            href={photoAtSize(photo, "large")}
            target="_blank"
            rel="noreferrer"
            className="flex -outline-offset-2 md:w-1/2"
          >
            <Photo
              url={photo}
              alt={t`The submitted photo. Opens at full size.`}
              fit="contain"
              className="min-h-64 flex-1 rounded-none"
            />
          </a>
        )}
        <div aria-live="polite" className="flex min-w-0 flex-1 flex-col gap-3 p-4">
          <div className="flex flex-wrap items-center gap-2 text-sm">
            <Badge tone="teal" label={t(subjectNames[kind])} />
            <span className="font-semibold">{author.displayName}</span>
            <span className="text-muted-foreground">{momentWords(createdAt)}</span>
          </div>
          {flags.map((flag) => (
            <Badge key={flag} tone="warning" icon={Flag} label={t(flagNames[flag])} />
          ))}
          <EarlierPicture entry={entry} />
          <SimilarDishes entry={entry} />
          <ContentDetails content={entry} isReply={kind === "reply"} />
        </div>
      </div>
      <div className="flex flex-wrap gap-2 border-border border-t p-3">{children}</div>
    </article>
  );
}
