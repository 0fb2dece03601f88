import { DEFAULT_SETTINGS, evaluateCheck } from '@certleaf/domain';

/** Returns evaluateCheck's result for a free installation with the default settings. */
export function evaluateDefaultCheck(certificate, probeResult, nowMs) {
  return evaluateCheck({
    certificate,
    probeResult,
    settings: DEFAULT_SETTINGS,
    proOwned: false,
    nowMs,
  });
}
