export { OfferPrivacyPage as default } from "@dish/next/features/legal/offer-privacy";
