export { AchievementsScreen as default } from "@dish/app/features/achievement-list/screen";
