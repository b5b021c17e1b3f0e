// What stands in for native modules in every test. A test file's own `jest.mock` replaces any of it.
import "react-native-gesture-handler/jestSetup";
import "./fake-mmkv";

// expo-router's test helpers swap Reanimated for its mock, which the bottom sheet cannot run on.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

// A toast that closed by itself would do so after its test had ended.
jest.mock("sonner-native", () => {
  const sonner = jest.requireActual("sonner-native");
  const Toaster = (props: object) =>
    sonner.Toaster({ ...props, duration: Number.POSITIVE_INFINITY });
  return { ...sonner, Toaster };
});

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en-GB" }]) }));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
  randomUUID: () => require("node:crypto").randomUUID(),
}));

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn((key: string) => items.get(key) ?? null),
    setItem: jest.fn((key: string, value: string) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => items.delete(key)),
  };
});

jest.mock("expo-notifications", () => {
  const granted = async () => ({ granted: true, status: "granted", canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(async () => "notification"),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

jest.mock("expo-location", () => {
  const refused = async () => ({ granted: false, status: "denied", canAskAgain: true });
  return {
    Accuracy: { Low: 2, Balanced: 3, High: 4 },
    PermissionStatus: { GRANTED: "granted", DENIED: "denied", UNDETERMINED: "undetermined" },
    getForegroundPermissionsAsync: jest.fn(refused),
    requestForegroundPermissionsAsync: jest.fn(refused),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(),
  };
});

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Callout: "Callout",
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-task-manager", () => {
  const tasks = new Map<string, () => Promise<unknown>>();
  return { tasks, defineTask: tasks.set.bind(tasks) };
});
