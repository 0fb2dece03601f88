import { describeProblems, getRenewalHint } from '@certleaf/domain';

import { Banner } from '../../components/Banner.js';
import { ProblemBanner } from '../../components/ProblemBanner.js';
import {
  formatExpiry,
  STATUS_APPEARANCES,
} from '../../domain/certificateText.js';

function PausedBanner({ pausedReason }) {
  return (
    <Banner
      tone="neutral"
      icon="pause-circle-outline"
      title="Monitoring is paused"
      message={
        pausedReason === 'slotLimit'
          ? 'You have more certificates than slots. Checks resume when a slot is free.'
          : 'There are no cloud checks or alerts until you resume. It still holds its slot.'
      }
    />
  );
}

/** Returns the banner text of a status that has no problem to speak for it. */
function getStatusText(certificate, problems, nowMs) {
  const { status, paused, expiresAt } = certificate;
  if (status === 'expiring') {
    return {
      title: formatExpiry(expiresAt, nowMs),
      message: problems.length === 0 && getRenewalHint(certificate),
    };
  }
  if (status === 'pending' && !paused) {
    return {
      title: 'Waiting for the first check',
      message: 'The result appears here in a moment.',
    };
  }
  if (status === 'ok' && !paused && problems.length === 0) {
    return { title: 'Valid and trusted' };
  }
  return null;
}

/** Everything that is wrong with the certificate, worst first. */
export function StatusBanners({ certificate, nowMs }) {
  const problems = describeProblems(certificate);
  const statusText = getStatusText(certificate, problems, nowMs);
  const { tone, icon } = STATUS_APPEARANCES[certificate.status];

  return (
    <>
      {certificate.paused && (
        <PausedBanner pausedReason={certificate.pausedReason} />
      )}
      {statusText && <Banner tone={tone} icon={icon} {...statusText} />}
      {problems.map(problem => (
        <ProblemBanner key={problem.code} problem={problem} />
      ))}
    </>
  );
}
