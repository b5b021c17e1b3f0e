export { HowReviewsWorkPage as default } from "@dish/next/features/legal/how-reviews-work";
