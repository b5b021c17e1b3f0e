export { NotificationsScreen as default } from "@dish/app/features/notifications/screen";
