/** The certleaf:// links that the widgets open. */
export const LINKING = {
  prefixes: ['certleaf://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Certificates: 'certificates', Alerts: 'alerts' } },
      Details: 'certificates/:certificateId',
    },
  },
};
