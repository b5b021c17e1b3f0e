import {
  eraseDraft,
  newDraft,
  type ReviewDraft,
  reopenDraft,
  reviewDrafts,
} from "@dish/app/components/review-drafts/drafts";
import { blankValues, type ReviewValues } from "@dish/app/components/review-drafts/values";
import type { Review } from "@dish/domain/reviews/review";
import { type ReactNode, useState } from "react";
import { ReviewForm } from "./form";
import { Outcome } from "./outcome";

interface ComposerProps {
  origin: string;
  /** The draft to take up. Without it, one that was left unfinished on this screen. */
  draftKey?: string;
  values: ReviewValues;
  edited?: Review;
}

/** Goes from the form to what became of it, and back to the form for the meal's next dish. */
export function Composer({ origin, draftKey, values, edited }: ComposerProps): ReactNode {
  const start = () => newDraft({ origin, values, editedId: edited?.id });
  const [unfinished] = useState(() => {
    const written = reviewDrafts().filter(({ stage }) => stage === "writing");
    return written.find((draft) => (draftKey ? draft.key === draftKey : draft.origin === origin));
  });
  const [draft, setDraft] = useState<ReviewDraft>(() => unfinished ?? start());

  function startOver() {
    eraseDraft(draft.key);
    setDraft(start());
  }

  function addAnotherDish() {
    const { place, eatenOn, cuisine } = draft.values;
    setDraft(
      newDraft({ origin, meal: draft.meal, values: blankValues({ place, eatenOn, cuisine }) }),
    );
  }

  if (draft.stage !== "writing") {
    return (
      <Outcome
        submitted={draft}
        edited={edited}
        onEdit={() => setDraft(reopenDraft(draft.key) ?? draft)}
        onAnotherDish={addAnotherDish}
      />
    );
  }
  return (
    <ReviewForm
      key={draft.key}
      draft={draft}
      edited={edited}
      onStartOver={draft === unfinished ? startOver : undefined}
      onSubmitted={setDraft}
    />
  );
}
