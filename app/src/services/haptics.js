import * as Haptics from 'expo-haptics';

// Many tablets have no vibration motor, and refuse.
const ignore = () => {};

export const haptics = {
  tap: () => Haptics.selectionAsync().catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
