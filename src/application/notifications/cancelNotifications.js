/** Removes each displayed {notificationId, certificateId} that isMatch accepts. */
export async function cancelNotifications(
  { crashReporter, notifications },
  isMatch,
) {
  try {
    const displayedNotifications =
      await notifications.getDisplayedNotifications();
    const notificationIds = displayedNotifications
      .filter(isMatch)
      .map(({ notificationId }) => notificationId);
    if (notificationIds.length > 0) {
      await notifications.cancelDisplayedNotifications(notificationIds);
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}
