export { MeetScreen as default } from "@dish/app/features/meet-detail/screen";
