export { SharedDishPage as default } from "@dish/next/features/shared-link/page";
