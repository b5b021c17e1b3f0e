export { HomePage as default } from "@dish/next/features/home/page";
