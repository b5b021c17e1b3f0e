export { HowReviewsWorkPage as default } from "../../features/legal/how-reviews-work";
