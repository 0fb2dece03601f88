import { DEFAULT_SETTINGS } from '@certleaf/domain';

import { ApiError } from '../../../src/domain/errors/ApiError.js';
import { applyEdit } from '../../../src/domain/sync/edits.js';
import { EMPTY_LOCAL_DATA } from '../../../src/domain/sync/localData.js';
import { mergeCertificates } from '../../../src/domain/sync/mergeRecords.js';
import { copyAsJson } from '../../support/copyAsJson.js';
import {
  buildCertificate,
  buildInstallation,
  buildSnapshot,
} from './records.js';
import { assertValidRequest } from './requestValidation.js';

function createDefaultHandlers(records, clock) {
  function getCertificate({ certificateId }) {
    const certificate = records.certificates.find(
      ({ id }) => id === certificateId,
    );
    if (!certificate) {
      throw new ApiError('notFound', `No certificate ${certificateId}`);
    }
    const snapshotId = certificate.currentSnapshotId;
    const snapshot =
      records.snapshots.find(({ id }) => id === snapshotId) ??
      (snapshotId && buildSnapshot(certificate));
    return { certificate, snapshot };
  }

  function editRecords(functionName, request) {
    const { certificates, events, settings } = applyEdit(
      { ...EMPTY_LOCAL_DATA, ...records },
      { functionName, request, queuedAt: clock.getNowMs() },
    );
    Object.assign(records, { certificates, events, settings });
    return {};
  }

  function markEvents({ eventIds, certificateId }, flags) {
    const isMarked = event =>
      eventIds?.includes(event.id) ??
      (!certificateId || event.certificateId === certificateId);
    records.events = records.events.map(event =>
      isMarked(event) ? { ...event, ...flags } : event,
    );
  }

  return {
    getInstallation() {
      if (records.installation === null) {
        throw new ApiError('notFound', 'No installation');
      }
      const certificateCount = records.certificates.length;
      return {
        installation: { ...records.installation, certificateCount },
        settings: records.settings,
      };
    },
    listCertificates: () => ({
      certificates: records.certificates,
      syncCursor: 'certificate-cursor',
    }),
    listEvents: () => ({
      events: records.events,
      syncCursor: 'event-cursor',
      pageCursor: null,
      unreadCount: records.events.filter(event => !event.read).length,
    }),
    getCertificate,
    checkNow: getCertificate,
    listSnapshots: ({ certificateId }) => ({
      snapshots: records.snapshots.filter(
        snapshot => snapshot.certificateId === certificateId,
      ),
    }),
    addCertificate(request) {
      const certificate = buildCertificate(request);
      return { certificate, snapshot: buildSnapshot(certificate) };
    },
    updateEndpoint({ certificateId, ...endpoint }) {
      const { certificate, snapshot } = getCertificate({ certificateId });
      const endpointChangedAt = clock.getNowMs();
      return {
        certificate: { ...certificate, ...endpoint, endpointChangedAt },
        snapshot,
      };
    },
    updateCertificates: request => editRecords('updateCertificates', request),
    deleteCertificates: request => editRecords('deleteCertificates', request),
    markEventsNotified: request =>
      markEvents(request, { notifiedDeviceIds: [request.deviceId] }),
    markEventsRead: request => markEvents(request, { read: true }),
    updateSettings(request) {
      records.installation ??= buildInstallation();
      return editRecords('updateSettings', request);
    },
    registerPushToken({ pushToken }) {
      records.installation &&= { ...records.installation, pushToken };
    },
    deleteCloudData() {
      Object.assign(records, {
        installation: null,
        settings: DEFAULT_SETTINGS,
        certificates: [],
        events: [],
        snapshots: [],
      });
    },
  };
}

/** Keeps what a handler returned, so that the next sync agrees with it. */
function saveResponse(records, response) {
  const certificates = [response, ...(response.results ?? [])]
    .map(result => result.certificate)
    .filter(Boolean);
  if (certificates.length > 0) {
    records.installation ??= buildInstallation();
    records.certificates = mergeCertificates(
      records.certificates,
      certificates,
    );
  }
  if (response.snapshot) {
    records.snapshots = [
      response.snapshot,
      ...records.snapshots.filter(({ id }) => id !== response.snapshot.id),
    ];
  }
  records.installation = response.installation ?? records.installation;
}

/**
 * An in-memory API adapter. A test can change `records` and `handlers` at any
 * time. installation and settings are partial; a null installation is a fresh
 * one. A handler rejects by throwing an ApiError.
 */
export function createFakeBackend({
  clock,
  connectivity,
  installation = {},
  settings = {},
  certificates = [],
  events = [],
  snapshots = [],
  handlers: customHandlers = {},
}) {
  const records = {
    installation: installation && buildInstallation(installation),
    settings: {
      ...DEFAULT_SETTINGS,
      // Only a fresh installation has yet to answer the question about renewals.
      ...(installation && { autoRenewEnabled: false }),
      ...settings,
    },
    certificates,
    events,
    snapshots,
  };
  const handlers = {
    ...createDefaultHandlers(records, clock),
    ...customHandlers,
  };
  const calls = [];

  async function callFunction(functionName, request) {
    if (!connectivity.isConnected()) {
      throw new ApiError('offline', `${functionName} failed: no network`);
    }
    calls.push({ functionName, request });
    if (!handlers[functionName]) {
      throw new Error(`The test has no handler for ${functionName}`);
    }
    assertValidRequest(functionName, copyAsJson(request));
    const response = (await handlers[functionName](copyAsJson(request))) ?? {};
    saveResponse(records, response);
    return copyAsJson(response);
  }

  /** Returns the requests that reached functionName, oldest first. */
  function getRequests(functionName) {
    return calls
      .filter(call => call.functionName === functionName)
      .map(call => call.request);
  }

  return { callFunction, records, handlers, calls, getRequests };
}
