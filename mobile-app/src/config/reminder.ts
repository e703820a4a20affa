/** Local time: after work or classes, with the evening left to keep a streak. */
export const REMINDER_HOUR = 20;
