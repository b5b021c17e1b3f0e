const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{0,2}))?$/;

/**
 * A price as people type it: "12,50", "12.5 €", "45 000", "1,200". No menu gives three decimals, so
 * three digits after a mark are thousands. Null for nothing, and NaN for what is no amount.
 */
export function readPrice(typed: string): number | null {
  const bare = typed.replace(/[\s\p{Sc}]/gu, "");
  if (!bare) return null;
  const [, whole, cents] = AMOUNT.exec(bare) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${cents || 0}`) : Number.NaN;
}
