/**
 * Keeps notifications in memory. state stands for the operating system's
 * state, and a test may change it.
 */
export function createFakeNotifications({
  permissionStatus = 'undetermined',
  initialPress = null,
} = {}) {
  const state = {
    permissionStatus,
    promptCount: 0,
    settingsOpenCount: 0,
    badgeCount: 0,
    displayed: [],
    scheduled: [],
  };
  let pressListener = null;

  function removeScheduledNotification(id) {
    state.scheduled = state.scheduled.filter(entry => entry.id !== id);
  }

  function addDisplayedNotification(notification) {
    if (state.permissionStatus === 'granted') {
      state.displayed.push(notification);
    }
  }

  return {
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      if (state.permissionStatus === 'undetermined') {
        state.promptCount += 1;
        state.permissionStatus = 'granted';
      }
    },
    async openSystemSettings() {
      state.settingsOpenCount += 1;
    },
    displayNotification: async notification =>
      addDisplayedNotification(notification),
    async scheduleNotification(notification, triggerAt) {
      removeScheduledNotification(notification.id);
      state.scheduled.push({ ...notification, triggerAt });
    },
    getScheduledIds: async () => state.scheduled.map(({ id }) => id),
    cancelScheduledNotification: async id => removeScheduledNotification(id),
    getDisplayedNotifications: async () =>
      state.displayed.map(({ id, certificateId }) => ({
        notificationId: id,
        certificateId,
      })),
    async cancelDisplayedNotifications(ids) {
      state.displayed = ids
        ? state.displayed.filter(({ id }) => !ids.includes(id))
        : [];
    },
    async setBadgeCount(count) {
      state.badgeCount = count;
    },
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
    getInitialPress: async () => initialPress,

    state,
    pressNotification: ({ id, certificateId }) =>
      pressListener({ notificationId: id, certificateId }),
    fireDueTriggers(nowMs) {
      for (const { triggerAt, ...notification } of state.scheduled) {
        if (triggerAt <= nowMs) {
          removeScheduledNotification(notification.id);
          addDisplayedNotification(notification);
        }
      }
    },
  };
}
