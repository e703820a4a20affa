import { dailyPlan, type DailyPlan } from '@pista-b/core/path';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { ListRow, ProgressBar } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner, useMoment } from '../../stores/study';

export const countdown = ({ daysLeft }: DailyPlan) =>
  `Tu examen es ${['hoy', 'mañana'][daysLeft] ?? `en ${daysLeft} días`}`;

export const sessions = (count: number) => counted(count, 'sesión', 'sesiones');

/** How today stands against the pace that the exam date asks for. */
export function PlanRow() {
  const navigation = useNavigation();
  const plan = dailyPlan(useCourse(), useLearner(), useMoment().today);
  const edit = () => navigation.navigate('ExamDate');
  if (!plan) {
    return (
      <ListRow
        icon="calendar-outline"
        title="¿Cuándo es tu examen?"
        subtitle="Pon la fecha y te damos una meta diaria"
        onPress={edit}
      />
    );
  }
  const { sessionsToday, sessionsPerDay } = plan;
  const met = sessionsToday >= sessionsPerDay;
  return (
    <ListRow
      icon={met ? 'checkmark-done-outline' : 'calendar-outline'}
      tone={met ? 'success' : 'primary'}
      title={countdown(plan)}
      subtitle={
        met
          ? `Meta de hoy cumplida: ${sessions(sessionsToday)}`
          : `Hoy llevas ${sessionsToday} de ${sessions(sessionsPerDay)}`
      }
      onPress={edit}
    >
      <ProgressBar done={Math.min(1, sessionsToday / sessionsPerDay)} />
    </ListRow>
  );
}
