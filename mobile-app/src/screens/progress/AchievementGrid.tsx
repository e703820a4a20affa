import { ACHIEVEMENT_CODES, type AchievementCode } from '@pista-b/core/progress';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Card, IconTile, Row, Section, Text } from '../../components/ui';
import { useStudy } from '../../stores/study';
import { spacing } from '../../theme';
import { ACHIEVEMENT_LABELS } from './achievement-labels';

const MIN_TILE_WIDTH = 130;

function AchievementTile({ code, isEarned }: { code: AchievementCode; isEarned: boolean }) {
  const { fontScale } = useWindowDimensions();
  const { icon, title, requirement } = ACHIEVEMENT_LABELS[code];
  return (
    <Card
      accessible
      role="listitem"
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconTile name={icon} tone={isEarned ? 'primary' : 'neutral'} />
      <Text variant="label" tone={isEarned ? undefined : 'neutral'} centred>
        {title}
      </Text>
      <Text variant="small" tone="neutral" centred style={styles.requirement}>
        {requirement}
      </Text>
      {isEarned ? (
        <Badge tone="success" icon="checkmark-outline" label="Logrado" />
      ) : (
        <Badge label="Pendiente" />
      )}
    </Card>
  );
}

export function AchievementGrid() {
  const achievements = useStudy(({ learner }) => learner.achievements);
  const earnedCodes = ACHIEVEMENT_CODES.filter((code) => achievements.has(code));
  const pendingCodes = ACHIEVEMENT_CODES.filter((code) => !achievements.has(code));
  return (
    <Section title={`Logros · ${earnedCodes.length} de ${ACHIEVEMENT_CODES.length}`}>
      <Row gap="sm" wrap role="list" style={styles.grid}>
        {[...earnedCodes, ...pendingCodes].map((code) => (
          <AchievementTile key={code} code={code} isEarned={achievements.has(code)} />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  requirement: { flexGrow: 1 },
});
