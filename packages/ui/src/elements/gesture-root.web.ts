// In a browser, gestures need no root, and their library loads with the screens that use it.
export { View as GestureRoot } from "react-native";
