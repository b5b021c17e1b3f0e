export { DishScreen as default } from "@dish/app/features/dish/screen";
