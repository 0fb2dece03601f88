import {
  applyCertificateEdit,
  applySettings,
  cancelWatch,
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
    checkHost: (...leaves) => monitor.recordProbe(leaves),

    checkNow: (...leaves) =>
      monitor.recordProbe(leaves, { trigger: 'checkNow' }),

    /** probeFields replace those of the ProbeResult of leaves. */
    recordProbe(leaves, probeFields) {
      const { certificate, nowMs } = monitor;
      const probeResult = {
        ...createProbeResult(leaves, nowMs),
        startedAt: nowMs,
        ...probeFields,
      };
      const checkResult = evaluateCheck({
        certificate,
        probeResult,
        settings: monitor.settings,
        proOwned,
        nowMs,
      });
      if (checkResult) {
        storeResult(checkResult);
      }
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

    updateSettings(changes) {
      monitor.settings = { ...monitor.settings, ...changes };
      monitor.certificate = applySettings(
        monitor.certificate,
        monitor.settings,
        monitor.nowMs,
      );
    },

    markRenewed({ isAnotherRenewal = false } = {}) {
      const { certificate, nowMs } = monitor;
      storeResult(
        startRenewalWatch({
          certificate,
          settings: monitor.settings,
          isAnotherRenewal,
          nowMs,
        }),
      );
    },

    cancelWatch() {
      monitor.certificate = cancelWatch(
        monitor.certificate,
        monitor.settings,
        monitor.nowMs,
      );
    },

    getWatchState: () => monitor.certificate.renewalWatch.state,
    getLogTypes: () => monitor.certificate.renewalLog.map(entry => entry.type),
    getEventTypes: () => monitor.events.map(event => event.type),
    getEvents: type => monitor.events.filter(event => event.type === type),
    getReminderThresholds: () =>
      monitor.getEvents('expiryReminder').map(event => event.threshold),
  };

  function storeResult({ certificate, events, snapshots = [] }) {
    monitor.certificate = certificate;
    monitor.events.push(...events.toReversed());
    monitor.snapshots.push(...snapshots);
  }

  return monitor;
}

/** Returns the monitor of a PRO installation after a first check of leaves. */
export function createProMonitor(...leaves) {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(...leaves);
  return monitor;
}

/** Returns a PRO monitor after one scheduled check per list of leaves by address. */
export function runCheckSequence(leavesByCheck) {
  const monitor = createMonitor({ proOwned: true });
  leavesByCheck.forEach(leaves => monitor.runChecks(1, ...leaves));
  return monitor;
}
