export { EditMeetScreen as default } from "@dish/app/features/host-meet/edit-screen";
