export { MapScreen as default } from "@dish/app/features/map/screen";
