/** state stands for the system's settings, and a test may change it. */
export function createFakeBackgroundLimits({
  refreshStatus = 'available',
  hibernationStatus = 'disabled',
} = {}) {
  const state = { refreshStatus, hibernationStatus, openedSettings: [] };

  return {
    getRefreshStatus: async () => state.refreshStatus,
    async openRefreshSettings() {
      state.openedSettings.push('refresh');
    },
    getHibernationStatus: async () => state.hibernationStatus,
    async openHibernationSettings() {
      state.openedSettings.push('hibernation');
    },

    state,
  };
}
