export { HostMeetScreen as default } from "@dish/app/features/host-meet/screen";
