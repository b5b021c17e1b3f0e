export { OfferTermsPage as default } from "../../../features/legal/offer-terms";
