export { NewReviewScreen as default } from "@dish/app/features/review-form/screen";
