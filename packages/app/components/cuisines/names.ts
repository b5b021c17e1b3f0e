import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

const names: Record<Cuisine, MessageDescriptor> = {
  french: msg({ context: "cuisine", message: "French" }),
  italian: msg({ context: "cuisine", message: "Italian" }),
  japanese: msg({ context: "cuisine", message: "Japanese" }),
  chinese: msg({ context: "cuisine", message: "Chinese" }),
  vietnamese: msg({ context: "cuisine", message: "Vietnamese" }),
  indian: msg({ context: "cuisine", message: "Indian" }),
  thai: msg({ context: "cuisine", message: "Thai" }),
  korean: msg({ context: "cuisine", message: "Korean" }),
  lebanese: msg({ context: "cuisine", message: "Lebanese" }),
  moroccan: msg({ context: "cuisine", message: "Moroccan" }),
  mexican: msg({ context: "cuisine", message: "Mexican" }),
  american: msg({ context: "cuisine", message: "American" }),
  spanish: msg({ context: "cuisine", message: "Spanish" }),
  greek: msg({ context: "cuisine", message: "Greek" }),
  turkish: msg({ context: "cuisine", message: "Turkish" }),
  portuguese: msg({ context: "cuisine", message: "Portuguese" }),
  african: msg({ context: "cuisine", message: "African" }),
  ethiopian: msg({ context: "cuisine", message: "Ethiopian" }),
  peruvian: msg({ context: "cuisine", message: "Peruvian" }),
  brazilian: msg({ context: "cuisine", message: "Brazilian" }),
  caribbean: msg({ context: "cuisine", message: "Caribbean" }),
  german: msg({ context: "cuisine", message: "German" }),
  british: msg({ context: "cuisine", message: "British" }),
  ukrainian: msg({ context: "cuisine", message: "Ukrainian" }),
  other: msg({ context: "cuisine", message: "Other" }),
};

export function cuisineName(cuisine: Cuisine): string {
  return i18n._(names[cuisine]);
}
