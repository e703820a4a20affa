import * as Notifications from 'expo-notifications';
import { REMINDER_HOUR } from '../../config/reminder';
import type { Reminders } from '../world';

const REMINDER = 'daily-reminder';

const createChannel = () =>
  Notifications.setNotificationChannelAsync(REMINDER, {
    name: 'Recordatorio diario',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const phoneReminders: Reminders = {
  async allow() {
    // Android 13 and later show the permission prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async setDaily(on) {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    if (!on) return;
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: { title: 'Pista B', body: 'Una sesión de 10 preguntas mantiene tu racha.' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: REMINDER_HOUR,
        minute: 0,
        channelId: REMINDER,
      },
    });
  },
};
