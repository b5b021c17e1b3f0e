import { listedIdOf } from "@dish/app/components/places/chosen-place";
import {
  newDraft,
  type ReviewDraft,
  reopenDraft,
  reviewDrafts,
} from "@dish/app/components/review-drafts/drafts";
import { following } from "@dish/app/components/review-drafts/photo-drafts";
import { discardDraft } from "@dish/app/components/review-drafts/send";
import { blankValues, type ReviewValues } from "@dish/app/components/review-drafts/values";
import type { Visit } from "@dish/domain/reviews/visit";
import { type ReactNode, useState } from "react";
import { ReviewForm } from "./form";
import { Outcome } from "./outcome";

interface ComposerProps {
  origin: string;
  /** The draft to take up. Without it, one that was left unfinished on this screen. */
  draftKey?: string;
  values: ReviewValues;
  edited?: Visit;
}

/** A draft that has since become another dish's must not override the one that was just chosen. */
function continues(draft: ReviewDraft, { origin, draftKey, values, edited }: ComposerProps) {
  if (draftKey) return draft.key === draftKey;
  if (edited)
    return [edited.visitId, edited.id, edited.correction?.id ?? edited.id].includes(
      draft.editedId ?? "",
    );
  if (draft.origin !== origin) return false;
  if (values.dishId) return draft.values.dishId === values.dishId;
  return !values.place || listedIdOf(draft.values.place) === listedIdOf(values.place);
}

function unfinishedDraft(props: ComposerProps): ReviewDraft | undefined {
  const drafts = reviewDrafts().filter((draft) => continues(draft, props));
  // A correction that is still in the outbox is shown, or a second one would overwrite it unseen.
  return drafts.find(({ stage }) => stage === "writing") ?? (props.edited && drafts[0]);
}

/** Goes from the form to what became of it, and back to the form for the meal's next dish. */
export function Composer(props: ComposerProps): ReactNode {
  const { origin, values, edited } = props;
  const start = () => newDraft({ origin, values, editedId: edited?.visitId });
  const [unfinished] = useState(() => unfinishedDraft(props));
  const [draft, setDraft] = useState<ReviewDraft>(() => unfinished ?? start());

  function startOver() {
    discardDraft(draft.key);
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
        onNextPhoto={(next) => setDraft(following(draft, next))}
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
