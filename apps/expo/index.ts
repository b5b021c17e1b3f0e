import "@dish/app/utils/no-eval";
import "expo-router/entry";
