import type { Route } from '@pista-b/core/driving';
import { getPracticalReports } from '@pista-b/core/progress';
import type { RouteRun } from '@pista-b/core/records';
import { DocumentActions } from '../../components/documents/DocumentActions';
import {
  AppBar,
  Badge,
  Headline,
  ListCard,
  ListRow,
  NumberTile,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner, useStudy } from '../../stores/study';
import { formatDay } from '../../text/formats';
import { DISCLAIMER } from '../../text/legal';
import {
  createReportDocument,
  describeTotals,
  describeVerdict,
  describeViolations,
} from './practical-report-document';

function RunRow({ route, run }: { route: Route; run: RouteRun | undefined }) {
  if (!run)
    return (
      <ListRow
        leading={<NumberTile number={route.id} tone="neutral" />}
        title={route.title}
        subtitle="No rendida"
      />
    );
  const tone = run.passed ? 'success' : 'danger';
  return (
    <ListRow
      leading={<NumberTile number={route.id} tone={tone} />}
      title={route.title}
      subtitle={describeViolations(run).join('\n')}
    >
      <Row>
        <Badge
          tone={tone}
          label={`${run.passed ? 'Aprobada' : 'Reprobada'} · ${run.score} puntos`}
        />
      </Row>
    </ListRow>
  );
}

export function PracticalReportView({ examId }: { examId: string }) {
  const { routes } = useCourse();
  const email = useStudy(({ device }) => device.user?.email);
  const report = found(
    getPracticalReports(useLearner().routeRuns).find((each) => each.examId === examId),
  );
  return (
    <Screen
      header={<AppBar title="Informe del examen práctico" />}
      footer={<DocumentActions compose={() => createReportDocument(report, routes, email)} />}
    >
      <Headline
        icon={report.passed ? 'ribbon-outline' : 'close-circle-outline'}
        tone={report.passed ? 'success' : 'danger'}
        title={describeVerdict(report)}
        message={describeTotals(report)}
      >
        <Badge icon="calendar-outline" label={formatDay(report.day)} />
      </Headline>
      <ListCard>
        {routes.map((route) => (
          <RunRow
            key={route.id}
            route={route}
            run={report.runs.find(({ routeId }) => routeId === route.id)}
          />
        ))}
      </ListCard>
      <Text variant="small" tone="neutral">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

export const PracticalReportScreen = ({ route }: ScreenProps<'PracticalReport'>) => (
  <PracticalReportView examId={route.params.examId} />
);
