import { formatCount, formatShortEndpoint } from '@certleaf/domain';

/** Returns "a.example.com" or "a.example.com and 2 more". */
function formatCertificates(certificateIds, certificates) {
  const certificate = certificates.find(({ id }) => id === certificateIds[0]);
  if (!certificate) {
    return formatCount(certificateIds.length, 'certificate');
  }
  const endpoint = formatShortEndpoint(certificate);
  const otherCount = certificateIds.length - 1;
  return otherCount > 0 ? `${endpoint} and ${otherCount} more` : endpoint;
}

function describeCertificateChanges(changes) {
  if ('paused' in changes) {
    return changes.paused ? 'pause' : 'resume';
  }
  if ('label' in changes) {
    return 'change the label of';
  }
  if ('tags' in changes || 'addedTags' in changes || 'removedTags' in changes) {
    return 'change the tags of';
  }
  if ('acceptedFindings' in changes) {
    return 'change what is expected of';
  }
  if ('reminderDays' in changes || 'expiryDayAlert' in changes) {
    return 'change the reminders of';
  }
  return 'autoRenewEnabled' in changes
    ? 'change automatic renewal for'
    : 'change';
}

/** Returns what edit does as a verb phrase, such as "pause shop.example.com". */
export function describeEdit({ functionName, request }, certificates) {
  const { certificateIds, ...changes } = request;
  switch (functionName) {
    case 'updateCertificates':
      return `${describeCertificateChanges(changes)} ${formatCertificates(certificateIds, certificates)}`;
    case 'deleteCertificates':
      return `delete ${formatCertificates(certificateIds, certificates)}`;
    case 'markEventsRead':
      return 'mark alerts as read';
    default:
      return 'reminderDays' in changes
        ? 'change your reminder days'
        : 'change your alert settings';
  }
}
