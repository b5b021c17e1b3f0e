export { DishesPage as default } from "../../../features/office/dishes/page";
