export { DishesPage as default } from "@dish/next/features/office/dishes/page";
