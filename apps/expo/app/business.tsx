export { BusinessScreen as default } from "@dish/app/features/business/screen";
