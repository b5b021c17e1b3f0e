import { Pizza, Ramen, Shakshuka } from "@dish/app/components/sign-in/drawn-dishes";
import { formatDistance, formatRating } from "@dish/app/utils/format";
import { Flame } from "@dish/ui/src/icons/flame";
import { Search } from "@dish/ui/src/icons/search";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

const LANES =
  "M-10 90 310 130M-10 170l320 70M-10 330l320-50M30-10l40 460M140-10l-20 460M270-10l-40 460M200 60 60 300M170 200l140 170";
const AVENUES = "M-10 130 310 200M90-10l70 460M-10 290 310 90";
const RIVER = "M-20 250c70-10 100 50 170 70s110 0 170 60";

function Mean({ of }: { of: number }) {
  return (
    <span className="flex items-center gap-1 font-semibold text-[12px]">
      <Star size={12} filled className="text-star" />
      {formatRating(of)}
    </span>
  );
}

/** A drawing of the Map tab, with made-up dishes. Being a picture, it ignores large text. */
export function PhonePicture(): ReactNode {
  const { t } = useLingui();
  const dishes = [
    { name: t`Shakshuka`, Drawing: Shakshuka, mean: 4.8, metres: 350, at: "top-[39%] left-[40%]" },
    { name: t`Miso ramen`, Drawing: Ramen, mean: 4.6, metres: 600, at: "top-[20%] left-[10%]" },
    { name: t`Margherita`, Drawing: Pizza, mean: 4.4, metres: 900, at: "top-[17%] right-[8%]" },
  ];
  return (
    <div
      role="img"
      aria-label={t`The app’s map, where each pin is a dish with its photo and its rating`}
      className="relative h-[560px] w-[290px] shrink-0 overflow-hidden rounded-[40px] border-8 border-card bg-muted text-[16px] shadow-md"
    >
      <svg
        aria-hidden="true"
        viewBox="0 0 300 440"
        fill="none"
        className="absolute inset-x-0 top-0"
      >
        <path d={LANES} strokeWidth={3} className="stroke-background" />
        <path d={RIVER} strokeWidth={24} className="stroke-accent/70" />
        <path d={AVENUES} strokeWidth={7} className="stroke-background" />
      </svg>
      <div className="absolute inset-x-3 top-4 flex items-center gap-2 rounded-full bg-card px-3 py-2.5 text-muted-foreground text-[14px] shadow-md">
        <Search size={16} className="text-muted-foreground" />
        {t`What are you craving?`}
      </div>
      {dishes.map(({ name, Drawing, mean, at }) => (
        <div key={name} className={`absolute flex flex-col items-center ${at}`}>
          <div className="h-[72px] w-[72px] overflow-hidden rounded-[16px] border-[3px] border-card shadow-md">
            <Drawing />
          </div>
          <div className="-mt-2 rounded-full bg-card px-2 py-0.5 shadow-md">
            <Mean of={mean} />
          </div>
        </div>
      ))}
      <div className="absolute inset-x-0 bottom-0 flex flex-col gap-2.5 rounded-t-[16px] bg-card p-3 pb-4 shadow-md">
        <div className="flex items-center gap-1.5 font-semibold">
          <Flame size={16} className="text-destructive" />
          {t`Trending nearby`}
        </div>
        {dishes.slice(0, 2).map(({ name, Drawing, mean, metres }) => (
          <div key={name} className="flex items-center gap-2.5">
            <div className="h-12 w-12 overflow-hidden rounded-[8px]">
              <Drawing />
            </div>
            <div className="flex-1 text-[14px]">
              <div className="font-semibold">{name}</div>
              <div className="text-muted-foreground">{formatDistance(metres)}</div>
            </div>
            <Mean of={mean} />
          </div>
        ))}
      </div>
    </div>
  );
}
