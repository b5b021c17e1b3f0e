export { ContactPage as default } from "@dish/next/features/legal/contact";
