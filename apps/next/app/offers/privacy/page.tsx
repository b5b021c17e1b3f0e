export { OfferPrivacyPage as default } from "../../../features/legal/offer-privacy";
