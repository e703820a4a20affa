import type { CourseQuestion } from '@pista-b/core/course';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card, Column, Icon, Row, Text } from '../ui';
import { PageLink } from './PageLink';

const VERDICTS = {
  right: { title: '¡Correcto!', tone: 'success', icon: 'checkmark-circle-outline' },
  wrong: { title: 'Incorrecto', tone: 'danger', icon: 'close-circle-outline' },
  blank: { title: 'Sin responder', tone: 'neutral', icon: 'remove-circle-outline' },
} as const;

interface Props {
  question: CourseQuestion;
  /** Null for a question left blank in an exam. */
  chosenIndex: number | null;
  /** Goes between the explanation and the link. */
  children?: ReactNode;
}

/** Why an answer was right or wrong, and where to read about it. */
export function Feedback({ question, chosenIndex, children }: Props) {
  const { correctIndex, optionNotes, options, explanation } = question;
  const right = chosenIndex === correctIndex;
  const { title, tone, icon } =
    VERDICTS[chosenIndex === null ? 'blank' : right ? 'right' : 'wrong'];
  const note = chosenIndex === null ? null : optionNotes[chosenIndex];
  const key = right ? '' : `La correcta: ${options[correctIndex]}`;
  useAnnouncement([title, note, key, explanation].filter(Boolean).join('. '));
  return (
    <Card>
      <Column gap="sm" role="alert" testID="feedback">
        <Row gap="sm">
          <Icon name={icon} size={24} tone={tone} />
          <Text variant="heading" tone={tone} fill>
            {title}
          </Text>
        </Row>
        {note ? <Text>{note}</Text> : null}
        {!right && <Text variant="strong">{key}</Text>}
        <Text>{explanation}</Text>
      </Column>
      {children}
      <PageLink concept={question.concept} question={question} />
    </Card>
  );
}
