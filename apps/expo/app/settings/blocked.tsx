export { BlockedScreen as default } from "@dish/app/features/settings/blocked-screen";
