export { CoinHistoryScreen as default } from "@dish/app/features/coin-history/screen";
