export { QueuePage as default } from "../../features/office/queue/page";
