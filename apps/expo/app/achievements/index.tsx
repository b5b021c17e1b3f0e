export { AchievementsScreen as default } from "@dish/app/features/achievements/screen";
