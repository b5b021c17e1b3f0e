export { ContactPage as default } from "../../features/legal/contact";
