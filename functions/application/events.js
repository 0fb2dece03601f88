export function listEvents(adapters, installationId, request) {
  return adapters.events.listEvents(installationId, request);
}

export async function markEventsRead(adapters, installationId, request) {
  if (request.eventIds) {
    await adapters.events.markEventsRead(installationId, request.eventIds);
  } else {
    await adapters.events.markAllEventsRead(installationId, request);
  }
  return {};
}

export async function markEventsNotified(adapters, installationId, request) {
  await adapters.events.markEventsNotified(installationId, request);
  return {};
}
