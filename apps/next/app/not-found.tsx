export { NotFoundPage as default } from "@dish/next/features/not-found/page";
