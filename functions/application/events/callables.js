import {
  listEventsRequestSchema,
  markEventsReadRequestSchema,
} from '@certleaf/domain';

function listEvents(adapters, installationId, request) {
  return adapters.events.listEvents(installationId, request);
}

async function markEventsRead(adapters, installationId, request) {
  if (request.eventIds) {
    await adapters.events.markEventsRead(installationId, request.eventIds);
  } else {
    await adapters.events.markAllEventsRead(installationId, request);
  }
  return {};
}

export const eventCallables = {
  listEvents: { schema: listEventsRequestSchema, handler: listEvents },
  markEventsRead: {
    schema: markEventsReadRequestSchema,
    handler: markEventsRead,
  },
};
