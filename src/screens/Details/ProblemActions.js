import { ACCEPTABLE_FINDINGS } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../components/ui/TextLink.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';
import { useServices } from '../../hooks/useServices.js';
import { useAcceptedFindings } from './useAcceptedFindings.js';

/**
 * The links of a ProblemBanner. Only the first banner has shareText, and with it
 * the two links that cover every problem of certificateView.
 */
export function ProblemActions({ certificateView, problem, shareText }) {
  const { files } = useServices();
  const { proOwned } = useEntitlements();
  const openProScreen = useProNavigation();
  const copyText = useCopyText();
  const { acceptFinding } = useAcceptedFindings(certificateView);
  const share = useAsyncAction(() => files.shareMessage(shareText));
  const { code, severity, shortTitle } = problem;
  const { id: certificateId, findingDetails } = certificateView;
  const missingRecord = findingDetails[code]?.missingRecord;

  const links = [
    shareText && {
      label: 'How to fix',
      accessibilityLabel: proOwned ? 'How to fix' : 'How to fix, needs PRO',
      onPress: () =>
        openProScreen('Renewal', { certificateId, isFixRequested: true }),
    },
    shareText && { label: 'Share', onPress: share.runAction },
    missingRecord && {
      label: 'Copy the record',
      onPress: () => copyText('Record', missingRecord),
    },
    ACCEPTABLE_FINDINGS.includes(code) && {
      label: 'This is expected',
      accessibilityLabel: `This is expected: ${shortTitle}`,
      onPress: () => acceptFinding(code),
    },
  ].filter(Boolean);

  return links.length > 0 ? (
    <View style={styles.links}>
      {links.map(link => (
        <TextLink key={link.label} tone={severity} {...link} />
      ))}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  // The gaps keep the touch targets of the links apart.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 24,
    marginTop: 4,
  },
});
