export { NotFoundScreen as default } from "@dish/app/features/navigation/not-found-screen";
