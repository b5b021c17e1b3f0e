export { MainTabs as default } from "@dish/app/features/navigation/tabs";
