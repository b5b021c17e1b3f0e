export { PlacesPage as default } from "@dish/next/features/office/places/page";
