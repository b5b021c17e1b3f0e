import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import type { Tone } from "@dish/ui/src/theme/tones";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";

interface BandProps {
  title: string;
  lead: string;
  tiles: { icon: Icon; tone: Tone; title: string; text: string }[];
}

/** One of the product's parts: a promise, and a row of tiles that make it good. */
export function Band({ title, lead, tiles }: BandProps): ReactNode {
  return (
    <section>
      <h2 className="font-bold text-title tracking-tight">{title}</h2>
      <p className="mt-2 max-w-2xl text-lg text-muted-foreground">{lead}</p>
      <ul className="mt-6 grid gap-3 md:grid-cols-[repeat(auto-fit,minmax(12rem,1fr))]">
        {tiles.map(({ icon, tone, title: name, text }) => (
          <li
            key={name}
            className="flex gap-3 rounded-xl border border-border bg-card p-4 md:flex-col"
          >
            <IconDisc icon={icon} tone={tone} size={44} />
            <div>
              <h3 className="font-semibold">{name}</h3>
              <p className="text-muted-foreground text-sm">{text}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
