import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export const haptics = {
  playSelection: (): void => void selectionAsync(),
  playSuccess: (): void => void notificationAsync(NotificationFeedbackType.Success),
  playError: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
