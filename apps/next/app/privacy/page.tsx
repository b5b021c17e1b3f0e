export { PrivacyPage as default } from "@dish/next/features/legal/privacy";
