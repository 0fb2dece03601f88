import { describeProblems, getRenewalHint } from '@certleaf/domain';

import { ProblemBanner } from '../../components/certificates/ProblemBanner.js';
import { Banner } from '../../components/ui/Banner.js';
import {
  formatExpiry,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';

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
function getStatusText(certificateView, problems, nowMs) {
  const { status, paused, expiresAt } = certificateView;
  if (status === 'expiring') {
    return {
      title: formatExpiry(expiresAt, nowMs),
      message: problems.length === 0 && getRenewalHint(certificateView),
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
export function StatusBanners({ certificateView, nowMs }) {
  const problems = describeProblems(certificateView);
  const statusText = getStatusText(certificateView, problems, nowMs);
  const { tone, icon } = STATUS_APPEARANCES[certificateView.status];

  return (
    <>
      {certificateView.paused && (
        <PausedBanner pausedReason={certificateView.pausedReason} />
      )}
      {statusText && <Banner tone={tone} icon={icon} {...statusText} />}
      {problems.map(problem => (
        <ProblemBanner key={problem.code} problem={problem} />
      ))}
    </>
  );
}
