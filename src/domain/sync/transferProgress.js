/** Returns the progress, 0 to 1, of a transferInProgress error, and else null. */
export function getTransferRatio(error) {
  if (error?.reason !== 'transferInProgress') {
    return null;
  }
  const { movedCount, documentCount } = error.details;
  return movedCount < documentCount ? movedCount / documentCount : 1;
}

/** Returns whether a transfer replaced previousInstallation. Both may be null. */
export function isNewTransfer(previousInstallation, installation) {
  return (
    (installation?.transferredAt ?? 0) >
    (previousInstallation?.transferredAt ?? 0)
  );
}
