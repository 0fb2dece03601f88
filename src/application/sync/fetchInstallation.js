/** Returns {installation, settings}, or {installation: null, keptEntitlements}. */
export async function fetchInstallation(api) {
  try {
    return await api.callFunction('getInstallation');
  } catch (error) {
    if (error.reason === 'notFound') {
      const { entitlements = null } = error.details;
      return { installation: null, keptEntitlements: entitlements };
    }
    throw error;
  }
}
