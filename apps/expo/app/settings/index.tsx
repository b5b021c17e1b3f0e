export { SettingsScreen as default } from "@dish/app/features/settings/screen";
