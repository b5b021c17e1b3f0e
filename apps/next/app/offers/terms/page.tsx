export { OfferTermsPage as default } from "@dish/next/features/legal/offer-terms";
