import { describeProblems } from '@certleaf/domain';

import { ProblemBanner } from '../../components/certificates/ProblemBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { TextLink } from '../../components/ui/TextLink.js';
import {
  isFaultStatus,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import { formatDay, formatTime } from '../../domain/format.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { describeUnconfirmedFix, getStatusText } from './statusText.js';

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

function CopyRecordLink({ missingRecord }) {
  const copyText = useCopyText();
  return missingRecord ? (
    <TextLink
      label="Copy the record"
      tone="warning"
      onPress={() => copyText('Record', missingRecord)}
    />
  ) : null;
}

function LastGoodCheck({ certificateView, snapshot, nowMs }) {
  const { checkedAt } =
    certificateView.recentChecks.findLast(
      ({ status }) => !isFaultStatus(status),
    ) ?? {};
  if (!checkedAt) {
    return null;
  }
  return (
    <AppText variant="caption" tone="neutral">
      Last good check: {formatDay(checkedAt, nowMs)}, {formatTime(checkedAt)}.
      {snapshot?.firstSeenAt > checkedAt &&
        ' This certificate was first seen after it.'}
    </AppText>
  );
}

/** Everything that is wrong with the certificate, worst first. */
export function StatusBanners({ certificateView, snapshot, nowMs }) {
  const problems = describeProblems(certificateView);
  const { settings } = useSettings();
  const statusText = getStatusText({
    certificateView,
    problems,
    settings,
    nowMs,
  });
  const fixText = describeUnconfirmedFix(certificateView, nowMs);
  const { tone, icon } = STATUS_APPEARANCES[certificateView.status];

  return (
    <>
      {certificateView.paused && (
        <PausedBanner pausedReason={certificateView.pausedReason} />
      )}
      {statusText && <Banner tone={tone} icon={icon} {...statusText} />}
      {problems.map((problem, index) => (
        <ProblemBanner key={problem.code} problem={problem}>
          {index === 0 && isFaultStatus(certificateView.status) && (
            <LastGoodCheck
              certificateView={certificateView}
              snapshot={snapshot}
              nowMs={nowMs}
            />
          )}
          {problem.code === 'caaForbidsIssuer' && (
            <CopyRecordLink
              {...certificateView.findingDetails.caaForbidsIssuer}
            />
          )}
        </ProblemBanner>
      ))}
      {fixText && <Banner tone="warning" icon="timer-sand" {...fixText} />}
    </>
  );
}
