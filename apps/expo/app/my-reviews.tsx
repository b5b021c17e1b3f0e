export { MyReviewsScreen as default } from "@dish/app/features/my-reviews/screen";
