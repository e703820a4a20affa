import { useState } from 'react';
import { AnswerRow } from '../../components/question/AnswerRow';
import { Button, ListCard, Loading, Notice, Text } from '../../components/ui';
import { useLoaded } from '../../hooks/useLoaded';
import { useWorld } from '../../stores/context';
import { usePastAnswersLoader } from '../../stores/past-answers';
import { formatDayOfYear } from '../../text/formats';

const AT_A_TIME = 10;

export function PastAnswers({ conceptId }: { conceptId: string }) {
  const { clock } = useWorld();
  const answers = useLoaded(usePastAnswersLoader(conceptId));
  const [shown, setShown] = useState(AT_A_TIME);
  if (answers.state === 'loading') return <Loading />;
  if (answers.state === 'failed') {
    return (
      <>
        <Notice title="No pudimos leer tus respuestas" />
        <Button kind="secondary" label="Reintentar" onPress={answers.retry} />
      </>
    );
  }
  if (answers.value.length === 0)
    return <Text tone="neutral">Aún no respondes preguntas de este concepto.</Text>;
  return (
    <ListCard>
      {answers.value.slice(0, shown).map(({ id, at, correct, ...answer }) => (
        <AnswerRow
          key={id}
          {...answer}
          caption={`${correct ? 'Correcta' : 'Incorrecta'} · ${formatDayOfYear(clock.dayOf(Date.parse(at)))}`}
        />
      ))}
      {answers.value.length > shown && (
        <Button kind="quiet" label="Ver anteriores" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </ListCard>
  );
}
