import "@dish/app/utils/no-eval";
// Here, since routes are not loaded when the system starts the app with no screen.
import "@dish/app/provider/app-services/background-check";
import "expo-router/entry";
