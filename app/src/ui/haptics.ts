import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device with no motor may refuse, and nothing depends on it.
const ignore = (): void => undefined;

export function feelKeyPress(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
