export { AchievementScreen as default } from "@dish/app/features/achievement-detail/screen";
