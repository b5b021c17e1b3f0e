export { EditReviewScreen as default } from "@dish/app/features/review-form/edit-screen";
