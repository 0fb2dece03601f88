import { formatCount } from '@certleaf/domain';

import { AppText } from '../../components/ui/AppText.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { getReminderSchedule } from '../../domain/certificates/reminders.js';
import { formatDay } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';

function ScheduleRow({ day, dueAt, isPassed }) {
  const nowMs = useNowMs();
  return (
    <ListRow
      icon={isPassed ? 'history' : 'bell-outline'}
      title={
        day === 0 ? 'On the expiry day' : `${formatCount(day, 'day')} before`
      }
      titleTone={isPassed ? 'muted' : 'text'}
      trailing={
        dueAt !== null && (
          <AppText tone="muted">
            {isPassed ? 'Passed' : `By ${formatDay(dueAt, nowMs)}`}
          </AppText>
        )
      }
    />
  );
}

/** The reminders in effect, after the override and automatic renewal. */
export function ScheduleCard({ certificateView, settings }) {
  const schedule = getReminderSchedule(certificateView, settings);
  return (
    <ListCard title="When you’ll be reminded">
      {schedule.map(reminder => (
        <ScheduleRow key={reminder.day} {...reminder} />
      ))}
      {schedule.length === 0 && (
        <ListRow
          icon="bell-off-outline"
          title="No reminders"
          subtitle="You’ll only be told after it has expired."
        />
      )}
    </ListCard>
  );
}
