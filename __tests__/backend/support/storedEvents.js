import { randomUUID } from 'node:crypto';

import { START_MS } from './probeResults.js';
import { getIds } from './scenarios.js';

/** Commits count events together, so they share one updatedAt. Returns their ids. */
export async function addEvents(client, count, fields) {
  const events = Array.from({ length: count }, () => ({
    id: randomUUID(),
    certificateId: 'certificate-1',
    createdAt: START_MS,
    read: false,
    ...fields,
  }));
  await client.storeEvents(events);
  return getIds(events);
}

/** Repeats listEvents with the response's cursorName until no page is left. */
export async function listAllEvents(client, request, cursorName) {
  let page = await client.callFunction('listEvents', request);
  const events = [...page.events];
  while (page.pageCursor) {
    page = await client.callFunction('listEvents', {
      ...request,
      [cursorName]: page[cursorName],
    });
    events.push(...page.events);
  }
  return events;
}
