import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../theme.js';
import { SectionTitle } from './SectionTitle.js';

function useCardColors() {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
}

/** A padded card with its title inside. */
export function Card({ title, style, children }) {
  return (
    <View style={[styles.card, styles.padded, useCardColors(), style]}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
    </View>
  );
}

/** A card of divided rows, with its title above it. */
export function ListCard({ title, children }) {
  return (
    <View>
      {title ? <ListTitle>{title}</ListTitle> : null}
      <View style={[styles.card, useCardColors()]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

/** The title above a ListCard or above a run of CardSegments. */
export function ListTitle({ children, style }) {
  return (
    <SectionTitle style={[styles.listTitle, style]}>{children}</SectionTitle>
  );
}

/** One row of a virtualized list; consecutive segments look like a ListCard. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View
      style={[
        styles.segment,
        useCardColors(),
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.screen, gap: 10 },
  listTitle: { paddingTop: 4, paddingBottom: 8, paddingHorizontal: 2 },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.gap,
  },
});
