import type { Review } from "@dish/domain/reviews/review";
import { deviceDay } from "@dish/domain/time/days";

export interface DiaryRow {
  id: string;
  /** `YYYY-MM`. */
  month: string;
  opensMonth: boolean;
  reviews: Review[];
}

/** Lays reviews, newest first, out in rows. Each month that they were written in starts a new one. */
export function diaryRows(reviews: Review[], columns: number): DiaryRow[] {
  const rows: DiaryRow[] = [];
  for (const review of reviews) {
    const month = deviceDay(new Date(review.createdAt)).slice(0, 7);
    const last = rows.at(-1);
    const opensMonth = last?.month !== month;
    if (last && !opensMonth && last.reviews.length < columns) last.reviews.push(review);
    else rows.push({ id: review.id, month, opensMonth, reviews: [review] });
  }
  return rows;
}
