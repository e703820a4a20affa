import { summaryOf, type OpenQuiz, type QuizSummary as Summary } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { useEffect, useState } from 'react';
import { ConceptRow } from '../../components/course/ConceptRow';
import { StateChange } from '../../components/course/ConceptState';
import { AnswerRow } from '../../components/question/AnswerRow';
import {
  AppBar,
  Badge,
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  ProgressRing,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useNextStep } from '../../hooks/useNextStep';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

const DOUBLE_TAP_MS = 400;

function Score({ answered, mistakes, moves }: Summary) {
  const right = answered - mistakes.length;
  const mastered = moves.filter(({ to }) => to === 'mastered').length;
  const praise =
    right === answered
      ? '¡Impecable!'
      : right >= answered * 0.7
        ? '¡Bien hecho!'
        : 'Cada error enseña';
  return (
    <Card>
      <Row gap="base">
        <ProgressRing size={76} done={right / answered}>
          <Text
            variant="strong"
            aria-hidden
            maxFontSizeMultiplier={1.2}
          >{`${right}/${answered}`}</Text>
        </ProgressRing>
        <Column gap="xs" fill>
          <Text variant="title">{praise}</Text>
          <Text tone="neutral">{`${counted(right, 'correcta')} de ${answered}`}</Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Badge tone="primary" icon="disc-outline" label="Ganaste 1 rueda" />
        {mastered > 0 && (
          <Badge
            tone="success"
            icon="checkmark-circle-outline"
            label={`Dominaste ${counted(mastered, 'concepto')}`}
          />
        )}
      </Row>
    </Card>
  );
}

function NextStepFooter() {
  const { title, label, take } = useNextStep();
  // It stands where "Continuar" just was, so a double tap would skip the summary.
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Text variant="small" tone="neutral" centred>{`Siguiente paso: ${title}`}</Text>
      <Button label={label} disabled={!settled} onPress={take} />
    </>
  );
}

export function QuizSummary({ quiz }: { quiz: OpenQuiz }) {
  const { readTopic } = useDrill();
  const summary = summaryOf(useCourse(), useLearner(), quiz);
  const { mistakes, moves, readings } = summary;
  return (
    <Screen header={<AppBar closes title="Sesión completada" />} footer={<NextStepFooter />}>
      <Score {...summary} />
      {mistakes.length > 0 && (
        <Section title="Para repasar">
          <ListCard>
            {mistakes.map((mistake) => (
              <AnswerRow key={mistake.question.id} contextId={quiz.id} {...mistake} />
            ))}
          </ListCard>
        </Section>
      )}
      {readings.length > 0 && (
        <Section title="Te falta leer">
          <ListCard>
            {readings.map(({ topic, wouldMaster }) => (
              <ListRow
                key={topic.id}
                icon="book-outline"
                title={topic.title}
                subtitle={
                  wouldMaster > 0
                    ? `Al leerlo dominas ${counted(wouldMaster, 'concepto')}`
                    : 'Necesario para dominar sus conceptos'
                }
                onPress={() => readTopic(topic)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {moves.length > 0 && (
        <Section title="Conceptos que cambiaron">
          <ListCard>
            {moves.map(({ concept, from, to }) => (
              <ConceptRow key={concept.id} concept={concept}>
                <StateChange from={from} to={to} />
              </ConceptRow>
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
