import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';
import fc from 'fast-check';

import {
  certificateChangeArbitrary,
  leafPoolArbitrary,
  RUN_OPTIONS,
  settingsChangeArbitrary,
} from './support/arbitraries.js';
import { createMonitor } from './support/monitor.js';

// The properties compare what the servers sent with the text of the events.
const SUMMARY_PATTERN_BY_FAULT = {
  expired: /certificate expired/i,
  intermediateExpired: /chain expired/,
  unknownRoot: /unknown/,
  selfSigned: /self-signed/,
  hostnameMismatch: /Name doesn’t match/,
};
const FAULTS = Object.keys(SUMMARY_PATTERN_BY_FAULT);

/** Each step makes edits, then has two addresses serve a leaf each or time out. */
const timelineArbitrary = fc.record({
  proOwned: fc.boolean(),
  leaves: leafPoolArbitrary,
  steps: fc.array(
    fc.record({
      settingsChange: settingsChangeArbitrary,
      certificateChange: certificateChangeArbitrary,
      action: fc.constantFrom(null, null, null, 'markRenewed', 'cancelWatch'),
      leafIndexes: fc.oneof(
        fc.nat(3).map(index => [index, index]),
        fc.tuple(fc.nat(3), fc.nat(3)),
      ),
      // 0 stands for Check now.
      checkCount: fc.constantFrom(0, 1, 1, 2, 6, 30),
    }),
    { minLength: 5, maxLength: 20 },
  ),
});

function getLeafFaults({ notAfter, intermediate, findings }, nowMs) {
  return [
    ...(notAfter < nowMs ? ['expired'] : []),
    ...(intermediate.notAfter < nowMs ? ['intermediateExpired'] : []),
    ...findings,
  ];
}

/** Runs one check, and returns what was served and the events that it raised. */
function observeCheck(monitor, leaves, isCheckNow) {
  const eventCount = monitor.events.length;
  if (isCheckNow) {
    monitor.checkNow(...leaves);
  } else {
    monitor.runChecks(1, ...leaves);
  }
  const { nowMs, certificate } = monitor;
  const servedLeaves = leaves.filter(Boolean);
  return {
    nowMs,
    isCheckNow,
    paused: certificate.paused,
    answerCount: servedLeaves.length,
    faults: servedLeaves.flatMap(servedLeaf =>
      getLeafFaults(servedLeaf, nowMs),
    ),
    isFailureAlertDue:
      certificate.consecutiveFailureCount >= monitor.settings.failAlertAfter,
    events: monitor.events.slice(eventCount),
  };
}

function runTimeline({ proOwned, leaves, steps }) {
  const monitor = createMonitor({ proOwned });
  return steps.flatMap(step => {
    monitor.updateSettings(step.settingsChange);
    monitor.editCertificate(step.certificateChange);
    monitor[step.action]?.();
    const stepLeaves = step.leafIndexes.map(index => leaves[index]);
    return Array.from({ length: Math.max(1, step.checkCount) }, () =>
      observeCheck(monitor, stepLeaves, step.checkCount === 0),
    );
  });
}

// Every test generates the same timelines from the seed, so each runs once.
const checksByTimeline = new Map();

function getChecks(input) {
  const key = JSON.stringify(input);
  checksByTimeline.set(key, checksByTimeline.get(key) ?? runTimeline(input));
  return checksByTimeline.get(key);
}

/** Calls assertCheck(check, earlierChecks) for each check outside a pause. */
function testEachCheck(name, assertCheck) {
  test(name, () => {
    const property = fc.property(timelineArbitrary, input => {
      const checks = getChecks(input).filter(({ paused }) => !paused);
      checks.forEach((check, index) =>
        assertCheck(check, checks.slice(0, index)),
      );
    });

    fc.assert(property, RUN_OPTIONS);
  });
}

function hasEvent({ events }, type) {
  return events.some(event => event.type === type);
}

function alertsFault({ events }, fault) {
  return events.some(({ summary }) =>
    SUMMARY_PATTERN_BY_FAULT[fault].test(summary),
  );
}

function claimsValid({ events }) {
  return events.some(({ summary }) => summary === 'Valid again');
}

/** Returns the checks after the last one that isBoundary accepts. */
function takeAfterLast(checks, isBoundary) {
  return checks.slice(checks.findLastIndex(isBoundary) + 1);
}

testEachCheck(
  'every served fault was alerted after the last "Valid again"',
  (check, earlierChecks) => {
    const checks = takeAfterLast([...earlierChecks, check], claimsValid);

    for (const fault of check.faults) {
      assert.ok(
        checks.some(otherCheck => alertsFault(otherCheck, fault)),
        fault,
      );
    }
  },
);

/**
 * checks saw no fault. Returns whether both addresses answered one of them that
 * was Check now, or came a day after the first answer.
 */
function provesFix(checks) {
  const [firstCheck] = checks.filter(({ answerCount }) => answerCount > 0);
  return checks.some(
    ({ answerCount, isCheckNow, nowMs }) =>
      answerCount === 2 && (isCheckNow || nowMs - firstCheck.nowMs >= DAY_MS),
  );
}

testEachCheck(
  'a fault that begins after a proven fix is alerted at once',
  (check, earlierChecks) => {
    for (const fault of check.faults) {
      const cleanChecks = takeAfterLast(
        earlierChecks,
        otherCheck =>
          otherCheck.faults.includes(fault) || alertsFault(otherCheck, fault),
      );

      assert.ok(!provesFix(cleanChecks) || alertsFault(check, fault), fault);
    }
  },
);

testEachCheck(
  'no fault is alerted twice while it lasts',
  (check, earlierChecks) => {
    for (const fault of FAULTS.filter(code => alertsFault(check, code))) {
      const faultyChecks = takeAfterLast(
        earlierChecks,
        ({ answerCount, faults }) => answerCount > 0 && !faults.includes(fault),
      );

      assert.ok(
        !faultyChecks.some(otherCheck => alertsFault(otherCheck, fault)),
        fault,
      );
    }
  },
);

testEachCheck(
  'a check that obtains a certificate alerts only faults that it saw',
  check => {
    for (const fault of FAULTS.filter(code => alertsFault(check, code))) {
      assert.ok(check.answerCount === 0 || check.faults.includes(fault), fault);
    }
  },
);

testEachCheck(
  'a proven fix of the last fault is followed by recovered or renewed',
  (check, earlierChecks) => {
    const checks = [...earlierChecks, check];
    const isFaulty = otherCheck =>
      otherCheck.faults.length > 0 || hasEvent(otherCheck, 'expired');
    const cleanChecks = takeAfterLast(checks, isFaulty);

    if (checks.some(isFaulty) && provesFix(cleanChecks)) {
      assert.ok(
        cleanChecks.some(
          otherCheck =>
            claimsValid(otherCheck) || hasEvent(otherCheck, 'renewed'),
        ),
      );
    }
  },
);

testEachCheck(
  'an outage raises checkFailing once, from failAlertAfter failures on',
  (check, earlierChecks) => {
    const failedChecks = takeAfterLast(
      [...earlierChecks, check],
      ({ answerCount }) => answerCount > 0,
    );

    if (check.isFailureAlertDue) {
      assert.equal(
        failedChecks.filter(otherCheck => hasEvent(otherCheck, 'checkFailing'))
          .length,
        1,
      );
    }
  },
);

testEachCheck(
  'the first success after checkFailing raises recovered',
  (check, earlierChecks) => {
    const failedChecks = takeAfterLast(
      earlierChecks,
      ({ answerCount }) => answerCount > 0,
    );

    if (failedChecks.some(otherCheck => hasEvent(otherCheck, 'checkFailing'))) {
      assert.equal(hasEvent(check, 'recovered'), check.answerCount > 0);
    }
  },
);
