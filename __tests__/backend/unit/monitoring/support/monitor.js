import {
  applyCertificateEdit,
  createCertificate,
  DAY_MS,
  DEFAULT_SETTINGS,
  evaluateCheck,
  SECOND_MS,
  startRenewalWatch,
} from '@certleaf/domain';

import { createProbeResult, START_MS } from '../../../support/probeResults.js';

export const CHECK_DURATION_MS = 7 * SECOND_MS;

/** Runs the rules over one certificate and collects what they return. */
export function createMonitor({ settings, proOwned = false, ...fields } = {}) {
  const monitor = {
    nowMs: START_MS,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    certificate: createCertificate(
      { id: 'certificate-1', host: 'shop.example.com', port: 443, ...fields },
      START_MS,
    ),
    events: [],
    snapshots: [],

    /** Checks a host with one address per leaf; a null leaf times out. */
    checkHost(...leaves) {
      const { certificate, nowMs } = monitor;
      const probeResult = {
        ...createProbeResult(leaves, nowMs),
        startedAt: nowMs,
      };
      storeResult(
        evaluateCheck({
          certificate,
          probeResult,
          settings: monitor.settings,
          proOwned,
          nowMs,
        }),
      );
    },

    runChecks(checkCount, ...leaves) {
      for (let index = 0; index < checkCount; index += 1) {
        const dueAt = Math.max(monitor.nowMs, monitor.certificate.nextCheckAt);
        monitor.nowMs = dueAt + CHECK_DURATION_MS;
        monitor.checkHost(...leaves);
      }
    },

    /** Advances the clock by dayCount, and runs each check that falls due. */
    runDays(dayCount, ...leaves) {
      const endMs = monitor.nowMs + dayCount * DAY_MS;
      while ((monitor.certificate.nextCheckAt ?? Infinity) <= endMs) {
        monitor.runChecks(1, ...leaves);
      }
      monitor.nowMs = Math.max(monitor.nowMs, endMs);
    },

    editCertificate(changes) {
      const { certificate, nowMs } = monitor;
      monitor.certificate = applyCertificateEdit(certificate, changes, nowMs);
    },

    markRenewed() {
      const { certificate, nowMs } = monitor;
      storeResult(startRenewalWatch({ certificate, nowMs }));
    },

    getEventTypes: () => monitor.events.map(event => event.type),
    getEvents: type => monitor.events.filter(event => event.type === type),
    getReminderThresholds: () =>
      monitor.getEvents('expiryReminder').map(event => event.threshold),
  };

  function storeResult({ certificate, events, snapshots = [] }) {
    monitor.certificate = certificate;
    monitor.events.push(...events);
    monitor.snapshots.push(...snapshots);
  }

  return monitor;
}
