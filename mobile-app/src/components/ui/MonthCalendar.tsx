import { monthStart, weeksOfMonth } from '@pista-b/core/calendar';
import type { Day } from '@pista-b/core/records';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../text/formats';
import { colors, radius, sizes } from '../../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const WEEKDAYS = ['Lu', 'Ma', 'Mi', 'Ju', 'Vi', 'Sá', 'Do'];

interface Props {
  opensOn: Day;
  /** The months on show run from that of `from` to that of `to`. */
  from: Day;
  to: Day;
  renderDay: (day: Day) => ReactNode;
}

export function MonthCalendar({ opensOn, from, to, renderDay }: Props) {
  const [month, setMonth] = useState(monthStart(opensOn));
  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back-outline"
          label="Mes anterior"
          disabled={month <= from}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Text variant="strong" centred fill aria-live="polite">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward-outline"
          label="Mes siguiente"
          disabled={monthStart(month, 1) > to}
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="caption" tone="neutral" centred fill>
            {name}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.cell}>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayMarkProps {
  day: Day;
  filled?: boolean;
  outlined?: boolean;
  faint?: boolean;
}

/** A day's number, as a MonthCalendar's cell shows it. */
export const DayMark = ({ day, filled, outlined, faint }: DayMarkProps) => (
  <View style={styles.target}>
    <View style={[styles.mark, outlined && styles.outlined, filled && styles.filled]}>
      <Text
        variant={faint ? 'small' : 'label'}
        tone={filled ? 'inverse' : faint ? 'neutral' : undefined}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  target: { height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
});
