export { SharedDishPage as default } from "@dish/next/features/shared-link/dish-page";
