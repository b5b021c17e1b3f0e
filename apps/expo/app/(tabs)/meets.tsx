export { MeetsScreen as default } from "@dish/app/features/meet-list/screen";
