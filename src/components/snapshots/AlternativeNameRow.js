import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  getRelatedEndpoint,
  isWatched,
} from '../../domain/certificates/relatedEndpoints.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { WatchLink } from '../certificates/WatchLink.js';
import { AppText } from '../ui/AppText.js';
import { Badge } from '../ui/Badge.js';
import { WrappableText } from '../ui/WrappableText.js';

const BADGES_BY_KIND = {
  exact: { label: 'Exact match', tone: 'ok' },
  wildcard: { label: 'Wildcard match', tone: 'link' },
  email: { label: 'Email' },
  uri: { label: 'URI' },
};

function WatchState({ endpoint }) {
  const certificateViews = useCertificateViews();
  return (
    <View style={styles.watchState}>
      {isWatched(endpoint, certificateViews) ? (
        <AppText tone="muted">Watched</AppText>
      ) : (
        <WatchLink endpoint={endpoint} />
      )}
    </View>
  );
}

/** An item of listAlternativeNames. A tap copies the name. */
export function AlternativeNameRow({ name, kind, certificateView }) {
  const copyText = useCopyText();
  const badge = BADGES_BY_KIND[kind];
  const endpoint = badge ? null : getRelatedEndpoint(name, certificateView);
  return (
    <View style={styles.row}>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityHint="Copies the name"
        style={styles.button}
        onPress={() => copyText('Name', name)}
      >
        <View style={styles.text}>
          <AppText variant="monospace" tone={badge?.tone} style={styles.name}>
            <WrappableText>{name}</WrappableText>
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
      </TouchableRipple>
      {endpoint && <WatchState endpoint={endpoint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 8,
  },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  name: { maxWidth: '100%' },
  watchState: { justifyContent: 'center', paddingRight: SPACING.screen },
});
