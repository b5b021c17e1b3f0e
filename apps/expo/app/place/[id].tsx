export { PlaceScreen as default } from "@dish/app/features/place/screen";
