export { PassportScreen as default } from "@dish/app/features/passport/screen";
