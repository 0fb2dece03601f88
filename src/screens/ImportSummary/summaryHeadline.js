import { formatCount } from '@certleaf/domain';

import { joinSentences } from '../../domain/format.js';

function getTitle({ addedCount, overLimitCount }, { isRestore, hasSettings }) {
  if (isRestore && overLimitCount > 0) {
    return 'Partly restored';
  }
  if (addedCount === 0 && !hasSettings) {
    return 'No domains were added';
  }
  return isRestore ? 'Restore finished' : 'Import finished';
}

/**
 * Returns the ring (tone, icon, ratio), title and message of a summary.
 * hasSettings is whether a restore replaced the settings.
 */
export function getSummaryHeadline(summary, { isRestore, hasSettings }) {
  const { addedCount, checkedCount, problemCount, overLimitCount } = summary;
  if (checkedCount < addedCount) {
    return {
      tone: 'link',
      icon: 'cloud-sync-outline',
      ratio: checkedCount / addedCount,
      title: 'Running the first checks',
      message: `${checkedCount} of ${addedCount} checked. You can leave: the checks go on in the cloud.`,
    };
  }
  const lacksSlots = isRestore && overLimitCount > 0;
  const isSuccess =
    problemCount === 0 && !lacksSlots && (addedCount > 0 || hasSettings);
  const sentences = [
    problemCount > 0 &&
      `${formatCount(problemCount, 'certificate has', 'certificates have')} a problem.`,
    lacksSlots &&
      `${formatCount(overLimitCount, 'domain')} had no free slot. If you bought slots before, restore your purchases, then import the rest.`,
    hasSettings && 'Your settings were restored.',
  ];
  return {
    tone: isSuccess ? 'ok' : 'warning',
    icon: isSuccess ? 'check' : 'exclamation-thick',
    ratio: lacksSlots ? addedCount / (addedCount + overLimitCount) : 1,
    title: getTitle(summary, { isRestore, hasSettings }),
    message: joinSentences(sentences) || null,
  };
}
