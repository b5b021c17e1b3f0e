import type { MeetType } from "@dish/domain/meets/types";
import { Briefcase } from "@dish/ui/src/icons/briefcase";
import { Heart } from "@dish/ui/src/icons/heart";
import { Smile } from "@dish/ui/src/icons/smile";
import { Sparkles } from "@dish/ui/src/icons/sparkles";
import { Ticket } from "@dish/ui/src/icons/ticket";
import type { Tone } from "@dish/ui/src/theme/tones";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

interface TypeLook {
  icon: Icon;
  tone: Tone;
  name: MessageDescriptor;
  /** For the host who is choosing. */
  tagline: MessageDescriptor;
  /** For the guest who is wondering. */
  expect: MessageDescriptor;
}

export const typeLooks: Record<MeetType, TypeLook> = {
  friendly: {
    icon: Smile,
    tone: "teal",
    name: msg({ message: "Friendly", context: "meet type" }),
    tagline: msg`Good food and new company`,
    expect: msg`An easy meal in good company. Come as you are: nobody is here for a date or a deal.`,
  },
  romantic: {
    icon: Heart,
    tone: "rose",
    name: msg({ message: "Romantic", context: "meet type" }),
    tagline: msg`Only people open to it are invited`,
    expect: msg`Everyone here is open to meeting someone. A seat promises nothing more than a meal.`,
  },
  professional: {
    icon: Briefcase,
    tone: "indigo",
    name: msg({ message: "Professional", context: "meet type" }),
    tagline: msg`Talk work, finish on time`,
    expect: msg`Talk shop over a meal that ends on time. It is not a date, and not a sales pitch.`,
  },
  leisure: {
    icon: Ticket,
    tone: "green",
    name: msg({ message: "Leisure", context: "meet type" }),
    tagline: msg`A meal, then something to do`,
    expect: msg`The meal comes first, then an outing together. Leave time for it, and bring what any ticket costs.`,
  },
  other: {
    icon: Sparkles,
    tone: "grey",
    name: msg({ message: "Other", context: "meet type" }),
    tagline: msg`Say what you have in mind`,
    expect: msg`The host has an idea of their own. A moderator reads it before the meet opens.`,
  },
};
