export { TermsPage as default } from "@dish/next/features/legal/terms";
