import { challengeTitle } from "@dish/app/components/achievements/challenge-words";
import { achievementTitle, ladderName, rewardWords } from "@dish/app/components/achievements/words";
import {
  achievementRules,
  ladders,
  type Reward,
  rungsOf,
} from "@dish/domain/achievements/catalogue";
import { challengeCodes, challengeRules } from "@dish/domain/achievements/challenges";
import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";

const reviewLadders = ladders.filter((counter) => counter !== "hosted" && counter !== "guest");
const reviewChallenges = challengeCodes.filter((code) => code !== "shared-meal");

function Rewards({ heading, rows }: { heading?: string; rows: [title: string, reward: Reward][] }) {
  return (
    <div className="rounded-xl bg-muted px-4 py-2">
      {heading && <h3 className="py-1 font-semibold">{heading}</h3>}
      <dl className="divide-y divide-border text-sm">
        {rows.map(([title, reward]) => (
          <div key={title} className="flex justify-between gap-3 py-1.5">
            <dt>{title}</dt>
            <dd className="shrink-0 font-medium">{rewardWords(reward)}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export function LadderRewards(): ReactNode {
  useLingui();
  return (
    <div className="my-1 grid gap-3 sm:grid-cols-2">
      {reviewLadders.map((counter) => (
        <Rewards
          key={counter}
          heading={ladderName(counter)}
          rows={rungsOf(counter).map((code) => [
            achievementTitle(code),
            achievementRules[code].reward,
          ])}
        />
      ))}
    </div>
  );
}

export function ChallengeRewards(): ReactNode {
  useLingui();
  return (
    <Rewards rows={reviewChallenges.map((code) => [challengeTitle(code), challengeRules[code]])} />
  );
}
