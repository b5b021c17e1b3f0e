export { MeetsScreen as default } from "@dish/app/features/meets/screen";
