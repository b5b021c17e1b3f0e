import type { Visit } from "@dish/domain/reviews/visit";

export interface DiaryRow {
  id: string;
  /** `YYYY-MM`. */
  month: string;
  opensMonth: boolean;
  visits: Visit[];
}

/** Lays visits, latest first, out in rows. Each month that they were eaten in starts a new one. */
export function diaryRows(visits: Visit[], columns: number): DiaryRow[] {
  const rows: DiaryRow[] = [];
  for (const visit of visits) {
    const month = visit.eatenOn.slice(0, 7);
    const last = rows.at(-1);
    const opensMonth = last?.month !== month;
    if (last && !opensMonth && last.visits.length < columns) last.visits.push(visit);
    else rows.push({ id: visit.visitId, month, opensMonth, visits: [visit] });
  }
  return rows;
}
