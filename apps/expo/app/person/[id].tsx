export { PersonScreen as default } from "@dish/app/features/person/screen";
