import * as Haptics from "expo-haptics";

// A device with no vibration motor rejects, which changes nothing for the person.
const ignore = () => undefined;

export const haptics = {
  selection: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void => notify(Haptics.NotificationFeedbackType.Success),
  warning: (): void => notify(Haptics.NotificationFeedbackType.Warning),
};

function notify(type: Haptics.NotificationFeedbackType): void {
  void Haptics.notificationAsync(type).catch(ignore);
}
