import { useState } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow, Notice } from '../../components/ui';
import { REMINDER_HOUR } from '../../config/reminder';
import { useWorld } from '../../stores/context';
import { usePreferences } from '../../stores/preferences-store';
import { useLearner } from '../../stores/study';

export function ReminderRow() {
  const { reminders } = useWorld();
  const { reminderOn } = useLearner().preferences;
  const setReminder = usePreferences((state) => state.setReminder);
  const [allowed, setAllowed] = useState(true);
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Recordatorio diario"
        subtitle={`A las ${REMINDER_HOUR}:00${reminders ? '' : ', en tu teléfono'}`}
        trailing={
          <Switch
            aria-label="Recordatorio diario"
            value={reminderOn}
            onValueChange={(on) => void setReminder(on).then(setAllowed)}
          />
        }
      />
      {!allowed && (
        <Notice
          tone="warning"
          title="Las notificaciones están desactivadas"
          detail="Permítelas para Pista B en los ajustes del teléfono."
        />
      )}
    </>
  );
}
