import { formatCount, LIMITS } from '@certleaf/domain';
import { useState } from 'react';

import {
  addReminderDay,
  getSuggestedDays,
} from '../../domain/certificates/reminders.js';
import { BottomSheet } from '../ui/BottomSheet.js';
import { Button } from '../ui/Button.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { TextField } from '../ui/TextField.js';

function ReminderDayForm({ reminderDays, editedDay, onSave }) {
  const [text, setText] = useState(String(editedDay ?? ''));
  const [error, setError] = useState(null);
  const otherDays = reminderDays.filter(day => day !== editedDay);
  const isNew = editedDay === null;

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitDay() {
    const { reminderDays: nextDays, error: dayError } = addReminderDay(
      otherDays,
      text,
    );
    if (dayError) {
      setError(dayError);
    } else {
      onSave(nextDays);
    }
  }

  return (
    <>
      <TextField
        label="Days before expiry"
        value={text}
        error={error}
        placeholder={`1 to ${LIMITS.maxReminderDay}`}
        inputMode="numeric"
        autoFocus={isNew}
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={submitDay}
      />
      <ChipGroup>
        {getSuggestedDays(reminderDays).map(day => (
          <Chip
            key={day}
            label={String(day)}
            accessibilityLabel={`Use ${formatCount(day, 'day')}`}
            isSelected={text === String(day)}
            onPress={() => changeText(String(day))}
          />
        ))}
      </ChipGroup>
      <Button label="Save reminder" onPress={submitDay} />
      {!isNew && (
        <Button
          label="Remove reminder"
          variant="dangerText"
          onPress={() => onSave(otherDays)}
        />
      )}
    </>
  );
}

/** Changes or removes editedDay, or adds a day when editedDay is null. Each openCount has a fresh form. */
export function ReminderDaySheet({
  isVisible,
  openCount,
  onDismiss,
  ...formProps
}) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={formProps.editedDay === null ? 'New reminder' : 'Edit reminder'}
      isPadded
      onDismiss={onDismiss}
    >
      <ReminderDayForm key={openCount} {...formProps} />
    </BottomSheet>
  );
}
