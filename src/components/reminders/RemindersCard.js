import { formatCount, LIMITS } from '@certleaf/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme.js';
import { AppText } from '../ui/AppText.js';
import { ListCard } from '../ui/Card.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { ReminderDaySheet } from './ReminderDaySheet.js';

function ReminderDays({ reminderDays, onChange }) {
  const [sheet, setSheet] = useState({
    isVisible: false,
    editedDay: null,
    openCount: 0,
  });
  const isFull = reminderDays.length >= LIMITS.maxReminderDayCount;

  function openSheet(editedDay) {
    setSheet({ isVisible: true, editedDay, openCount: sheet.openCount + 1 });
  }

  function closeSheet() {
    setSheet({ ...sheet, isVisible: false });
  }

  function saveDays(nextDays) {
    onChange({ reminderDays: nextDays });
    closeSheet();
  }

  return (
    <View style={styles.days}>
      <AppText variant="caption" tone="muted">
        Days before expiry
      </AppText>
      <ChipGroup>
        {reminderDays.map(day => (
          <Chip
            key={day}
            label={String(day)}
            accessibilityLabel={`Reminder ${formatCount(day, 'day')} before expiry`}
            accessibilityHint="Changes or removes it"
            isSelected
            onPress={() => openSheet(day)}
          />
        ))}
        {!isFull && (
          <Chip
            label="Add"
            icon="plus"
            accessibilityLabel="Add reminder"
            onPress={() => openSheet(null)}
          />
        )}
      </ChipGroup>
      {reminderDays.length === 0 && (
        <AppText variant="caption" tone="warning">
          With no days set, you get no warning ahead of the expiry day.
        </AppText>
      )}
      {isFull && (
        <AppText variant="caption" tone="muted">
          {`You can have up to ${LIMITS.maxReminderDayCount} days. Tap one to change or remove it.`}
        </AppText>
      )}
      <ReminderDaySheet
        {...sheet}
        reminderDays={reminderDays}
        onSave={saveDays}
        onDismiss={closeSheet}
      />
    </View>
  );
}

/**
 * Edits the global reminders or one certificate's. onChange gets one field.
 * Its children are further rows.
 */
export function RemindersCard({
  reminderDays,
  expiryDayAlert,
  onChange,
  children,
}) {
  return (
    <ListCard>
      <ReminderDays reminderDays={reminderDays} onChange={onChange} />
      <SwitchRow
        icon="calendar-alert-outline"
        label="Alert on the expiry day"
        value={expiryDayAlert}
        onValueChange={value => onChange({ expiryDayAlert: value })}
      />
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the chips bring their own padding.
  days: {
    gap: 2,
    paddingHorizontal: SPACING.card,
    paddingTop: 10,
    paddingBottom: 8,
  },
});
