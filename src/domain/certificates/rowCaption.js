import {
  formatCount,
  getAcceptedProblemTitle,
  isAutoRenewEnabled,
  truncateText,
} from '@certleaf/domain';

import { joinParts } from '../format.js';
import { formatProblem, getProblemIcon } from './certificateText.js';
import { formatIssuerName } from './issuers.js';
import { formatAdvice, getFaultCode, listAdviceCodes } from './issues.js';
import { formatTags } from './tags.js';

// A longer label would leave no room for the issuer.
const MAX_LABEL_LENGTH = 20;

function describeFault(faultCode, certificateView, nowMs) {
  const { daysLeft } = certificateView;
  const hasDaysLeft = daysLeft !== null && daysLeft >= 0;
  // The ring of a fault shows its icon in place of the days left.
  return joinParts([
    formatProblem(faultCode, certificateView, nowMs),
    hasDaysLeft && formatCount(daysLeft, 'day'),
  ]);
}

/** Returns "Self-signed, as expected", or an empty string. */
function formatAcceptedFindings(certificateView) {
  const { acceptedFindings, findings } = certificateView;
  return joinParts(
    findings
      .filter(code => acceptedFindings.includes(code))
      .map(code => getAcceptedProblemTitle(code, certificateView)),
  );
}

/** Returns {text, icon?, iconTone?} for what the status badge does not say. */
function describeState(certificateView, settings, nowMs) {
  if (certificateView.paused) {
    return { text: 'Paused', icon: 'pause-circle' };
  }
  if (certificateView.status === 'pending') {
    return { text: 'Not checked yet' };
  }
  const faultCode = getFaultCode(certificateView);
  if (faultCode !== null) {
    return { text: describeFault(faultCode, certificateView, nowMs) };
  }
  const adviceCodes = listAdviceCodes(certificateView);
  if (adviceCodes.length > 0) {
    return {
      text: formatAdvice(certificateView),
      icon: getProblemIcon(adviceCodes[0]),
      iconTone: 'warning',
    };
  }
  const text = formatAcceptedFindings(certificateView);
  return isAutoRenewEnabled(certificateView, settings)
    ? { text, icon: 'autorenew' }
    : { text };
}

/** Returns {text, icon?, iconTone?}, which follow the status badge of a row. */
export function getRowCaption(
  certificateView,
  { settings, nowMs, isIssuerHidden },
) {
  const { host, issuer, label } = certificateView;
  // The issuer of a self-signed leaf is often the host, which the row already shows.
  const isIssuerShown = !isIssuerHidden && issuer !== null && issuer !== host;
  const state = describeState(certificateView, settings, nowMs);
  return {
    ...state,
    text: joinParts([
      state.text,
      label && truncateText(label, MAX_LABEL_LENGTH),
      isIssuerShown && formatIssuerName(issuer),
      formatTags(certificateView),
    ]),
  };
}
