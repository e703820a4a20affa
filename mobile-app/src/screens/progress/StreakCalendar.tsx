import { currentStreak, longestStreak } from '@pista-b/core/progress';
import type { Day } from '@pista-b/core/records';
import { counted } from '@pista-b/core/text';
import { StyleSheet, View } from 'react-native';
import { Card, Column, DayMark, MonthCalendar, Row, Section, Text } from '../../components/ui';
import { useLearner, useMoment } from '../../stores/study';
import { formatDayOfYear } from '../../text/formats';
import { spacing } from '../../theme';

function StreakStatistic({ label, dayCount }: { label: string; dayCount: number }) {
  const value = counted(dayCount, 'día');
  return (
    <Column gap="xs" fill accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="title" centred>
        {value}
      </Text>
      <Text variant="small" tone="neutral" centred>
        {label}
      </Text>
    </Column>
  );
}

interface CalendarDayProps {
  day: Day;
  today: Day;
  isActive: boolean;
}

function CalendarDay({ day, today, isActive }: CalendarDayProps) {
  const date = day === today ? 'Hoy' : formatDayOfYear(day);
  return (
    <View accessible role="img" aria-label={isActive ? `${date}: estudiaste` : date}>
      <DayMark day={day} filled={isActive} outlined={day === today} faint={!isActive} />
    </View>
  );
}

export function StreakCalendar() {
  const { activeDays } = useLearner();
  const { today } = useMoment();
  const [firstDay = today] = [...activeDays.keys()].sort();
  return (
    <Section title="Racha">
      <Card style={styles.card}>
        <Row top>
          <StreakStatistic label="Racha actual" dayCount={currentStreak(activeDays, today)} />
          <StreakStatistic label="Mejor racha" dayCount={longestStreak(activeDays)} />
        </Row>
        <MonthCalendar
          key={today}
          opensOn={today}
          from={firstDay}
          to={today}
          renderDay={(day) => (
            <CalendarDay day={day} today={today} isActive={activeDays.has(day)} />
          )}
        />
        <Text variant="small" tone="neutral" centred>
          {activeDays.has(today)
            ? 'Hoy ya cuenta. Vuelve mañana para seguir sumando.'
            : 'Completa una sesión, una lectura, una ruta, un test o un ensayo para sumar el día de hoy.'}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
});
