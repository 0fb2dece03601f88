/** The badge for each value of getAlertResolution. */
export const LABEL_BY_RESOLUTION = {
  resolved: 'Resolved',
  accepted: 'Expected',
  edited: 'Edited',
};

/** Returns null while any host of the item lacks a resolution. */
export function getItemResolutionLabel({ hosts }) {
  return hosts.every(({ resolution }) => resolution !== null)
    ? LABEL_BY_RESOLUTION[hosts[0].resolution]
    : null;
}
