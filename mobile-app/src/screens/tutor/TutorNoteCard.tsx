import type { TutorNote } from '@pista-b/core/records';
import { Card, Icon, Row, Text } from '../../components/ui';
import { useWorld } from '../../stores/context';
import { formatDayOfYear } from '../../text/formats';

/** `body` is model output, so it is rendered as plain text and never parsed as Markdown. */
export function TutorNoteCard({ note: { body, createdAt } }: { note: TutorNote }) {
  const day = useWorld().clock.dayOf(Date.parse(createdAt));
  return (
    <Card role="article">
      <Text variant="label" tone="primary">{`Explicación del ${formatDayOfYear(day)}`}</Text>
      <Text variant="reading" selectable>
        {body}
      </Text>
      <Row gap="sm" top>
        <Icon name="sparkles-outline" size={18} />
        <Text variant="small" tone="neutral" fill>
          Este texto lo escribió una IA y puede tener errores. Confírmalo en la página del curso.
        </Text>
      </Row>
    </Card>
  );
}
