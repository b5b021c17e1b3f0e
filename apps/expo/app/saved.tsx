export { SavedScreen as default } from "@dish/app/features/saved/screen";
