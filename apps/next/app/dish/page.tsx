export { SharedDishPage as default } from "../../features/shared-link/page";
