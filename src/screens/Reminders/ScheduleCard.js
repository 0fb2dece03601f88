import { AppText } from '../../components/ui/AppText.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { getReminderSchedule } from './reminderSchedule.js';

/** The reminders in effect, after the override and automatic renewal. */
export function ScheduleCard({ certificateView, settings }) {
  const schedule = getReminderSchedule(certificateView, settings, useNowMs());
  return (
    <ListCard title="When you’ll be reminded">
      {schedule.map(({ title, icon, stateText, isUpcoming }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          titleTone={isUpcoming ? 'text' : 'muted'}
          trailing={<AppText tone="muted">{stateText}</AppText>}
        />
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
