import { addDays } from '@pista-b/core/calendar';
import { dailyPlan, daysToExam } from '@pista-b/core/path';
import type { Day } from '@pista-b/core/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  Card,
  DayMark,
  MonthCalendar,
  Notice,
  Screen,
  Text,
  Touchable,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { usePreferences } from '../../stores/preferences-store';
import { useLearner, useMoment } from '../../stores/study';
import { formatDay } from '../../text/formats';
import { spacing } from '../../theme';
import { countdown, sessions } from './PlanRow';

const FURTHEST_DAYS = 365;

export function ExamDateScreen({ navigation }: ScreenProps<'ExamDate'>) {
  const learner = useLearner();
  const { today } = useMoment();
  const setPreference = usePreferences((state) => state.setPreference);
  const saved = daysToExam(learner, today) === null ? null : learner.preferences.examDate;
  const [examDate, setExamDate] = useState(saved);
  const preferences = { ...learner.preferences, examDate };
  const plan = dailyPlan(useCourse(), { ...learner, preferences }, today);

  function keep(day: Day | null) {
    void setPreference('examDate', day);
    navigation.goBack();
  }

  return (
    <Screen
      header={<AppBar title="Fecha de tu examen" />}
      footer={
        <>
          <Button label="Guardar fecha" disabled={!plan} onPress={() => keep(examDate)} />
          {saved !== null && (
            <Button kind="quiet" label="Quitar la fecha" onPress={() => keep(null)} />
          )}
        </>
      }
    >
      <Card style={styles.calendar}>
        <MonthCalendar
          opensOn={saved ?? today}
          from={today}
          to={addDays(today, FURTHEST_DAYS)}
          renderDay={(day) => (
            <Touchable
              role="radio"
              aria-label={formatDay(day)}
              aria-checked={day === examDate}
              disabled={day < today}
              onPress={() => setExamDate(day)}
            >
              <DayMark
                day={day}
                filled={day === examDate}
                outlined={day === today}
                faint={day < today}
              />
            </Touchable>
          )}
        />
      </Card>
      {plan ? (
        <Notice
          tone="primary"
          icon="flag-outline"
          title={countdown(plan)}
          detail={`Para dominar todo el curso, calcula ${sessions(plan.sessionsPerDay)} al día.`}
        />
      ) : (
        <Text tone="neutral">
          Elige el día de tu examen teórico. Puedes cambiarlo cuando quieras.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Wider than other cards, so that seven days fit a thumb each on the narrowest phones.
  calendar: { marginHorizontal: -spacing.base, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
