/** A timestamp column as `Date.prototype.toISOString` writes it. */
export const isoText = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The API's `User`, from the `accounts` row that is in scope. */
export const USER_JSON = `(
  SELECT json_build_object(
    'id', accounts.id,
    'email', accounts.email,
    'createdAt', ${isoText('accounts.created_at')},
    'premium', count(*) > 0,
    'premiumSince', ${isoText('min(verified_at)')},
    'streakDays', accounts.streak_days,
    'lastActiveDate', accounts.last_active_date,
    'wheels', accounts.wheels,
    'reminderOn', accounts.reminder_on
  )
  FROM active_entitlements WHERE account_id = accounts.id
)`;

/** Feeds an insert for account $1. If it was just deleted, nothing is inserted and nothing fails. */
export const FROM_LIVING_ACCOUNT = 'FROM accounts WHERE id = $1 FOR KEY SHARE';
