import type { ConceptState } from '@pista-b/core/records';
import { Badge, Icon, Row, type BadgeProps } from '../ui';

export const STATE_LOOKS: Record<ConceptState, Required<BadgeProps>> = {
  reinforce: { label: 'Reforzar', tone: 'danger', icon: 'alert-circle-outline' },
  practice: { label: 'Practicar', tone: 'warning', icon: 'repeat-outline' },
  new: { label: 'Nuevo', tone: 'neutral', icon: 'ellipse-outline' },
  mastered: { label: 'Dominado', tone: 'success', icon: 'checkmark-circle-outline' },
};

export const StateBadge = ({ state }: { state: ConceptState }) => <Badge {...STATE_LOOKS[state]} />;

export function StateChange({ from, to }: { from: ConceptState; to: ConceptState }) {
  const [before, after] = [STATE_LOOKS[from].label, STATE_LOOKS[to].label];
  if (from === to) {
    return (
      <Row>
        <Badge {...STATE_LOOKS[to]} label={`Sigue en ${after}`} />
      </Row>
    );
  }
  return (
    <Row gap="xs" wrap accessible role="img" aria-label={`Pasó de ${before} a ${after}`}>
      <Badge label={before} />
      <Icon name="arrow-forward-outline" size={14} />
      <StateBadge state={to} />
    </Row>
  );
}
