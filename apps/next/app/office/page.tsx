export { QueuePage as default } from "@dish/next/features/office/queue/page";
