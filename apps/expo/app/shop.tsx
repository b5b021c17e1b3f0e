export { ShopScreen as default } from "@dish/app/features/shop/screen";
