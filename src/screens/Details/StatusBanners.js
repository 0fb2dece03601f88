import { ProblemBanner } from '../../components/certificates/ProblemBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { useHasMissedRenewal } from '../../hooks/data/useHasMissedRenewal.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { ProblemActions } from './ProblemActions.js';
import { formatShareText, getLastGoodCheck } from './shareText.js';
import {
  applyMissedRenewalHint,
  describeAcceptedFinding,
  describeUnconfirmedFix,
  getStatusText,
  listBannerProblems,
} from './statusText.js';
import { useAcceptedFindings } from './useAcceptedFindings.js';
import { formatDayAndTime } from '../../domain/format.js';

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

function LastGoodCheck({ checkedAt, changeText, nowMs }) {
  return (
    <AppText variant="caption" tone="neutral">
      Last good check: {formatDayAndTime(checkedAt, nowMs)}.
      {changeText && ` ${changeText}`}
    </AppText>
  );
}

function AcceptedBanner({ certificateView, code }) {
  const { restoreFinding } = useAcceptedFindings(certificateView);
  return (
    <Banner
      tone="neutral"
      icon="bell-off-outline"
      {...describeAcceptedFinding(code, certificateView)}
      actionLabel="Alert me again"
      onAction={() => restoreFinding(code)}
    />
  );
}

/** Everything that is wrong with the certificate, worst first, then what is expected. */
export function StatusBanners({ certificateView, snapshot, nowMs }) {
  const { settings } = useSettings();
  const hasMissedRenewal = useHasMissedRenewal(certificateView.id);
  const ownProblems = listBannerProblems(certificateView, settings, nowMs);
  const problems = hasMissedRenewal
    ? applyMissedRenewalHint(ownProblems)
    : ownProblems;
  const openProblems = problems.filter(({ isAccepted }) => !isAccepted);
  const statusText = getStatusText({
    certificateView,
    problems,
    settings,
    nowMs,
  });
  const lastGoodCheck = getLastGoodCheck(certificateView, snapshot);
  const fixText = describeUnconfirmedFix(certificateView, nowMs);
  const { tone, icon } = STATUS_APPEARANCES[certificateView.status];

  return (
    <>
      {certificateView.paused && (
        <PausedBanner pausedReason={certificateView.pausedReason} />
      )}
      {statusText && <Banner tone={tone} icon={icon} {...statusText} />}
      {openProblems.map((problem, index) => (
        <ProblemBanner key={problem.code} problem={problem}>
          {index === 0 && lastGoodCheck && (
            <LastGoodCheck {...lastGoodCheck} nowMs={nowMs} />
          )}
          <ProblemActions
            certificateView={certificateView}
            problem={problem}
            shareText={
              index === 0 &&
              formatShareText(certificateView, snapshot, openProblems)
            }
          />
        </ProblemBanner>
      ))}
      {fixText && <Banner tone="warning" icon="timer-sand" {...fixText} />}
      {certificateView.acceptedFindings.map(code => (
        <AcceptedBanner
          key={code}
          certificateView={certificateView}
          code={code}
        />
      ))}
    </>
  );
}
