export { TasteMatchesScreen as default } from "@dish/app/features/taste-matches/screen";
