/** Written out in full, because Tailwind only builds the classes that it can read. */
export const tones = {
  neutral: { text: "text-muted-foreground", soft: "bg-muted", border: "border-border" },
  teal: { text: "text-teal", soft: "bg-teal-soft", border: "border-teal" },
  rose: { text: "text-rose", soft: "bg-rose-soft", border: "border-rose" },
  indigo: { text: "text-indigo", soft: "bg-indigo-soft", border: "border-indigo" },
  green: { text: "text-green", soft: "bg-green-soft", border: "border-green" },
  grey: { text: "text-grey", soft: "bg-grey-soft", border: "border-grey" },
  gold: { text: "text-gold", soft: "bg-gold-soft", border: "border-medal" },
  warning: { text: "text-destructive", soft: "bg-destructive-soft", border: "border-destructive" },
} as const;

export type Tone = keyof typeof tones;
