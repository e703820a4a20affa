import { PSYCHO_TEST_NAMES, type Score, type TrialMode } from '@pista-b/core/psychometric';
import type { PsychoTest } from '@pista-b/core/records';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  AppBar,
  Column,
  FixedScreen,
  Icon,
  Row,
  Text,
  type BadgeProps,
} from '../../../components/ui';
import { radius, sizes, spacing, tones } from '../../../theme';
import { Stat, type StatProps } from '../Stat';

const MAX_BOARD_PIXELS = 440;

export interface TrialProps {
  mode: TrialMode;
  onFinish: (score: Score) => void;
}

export type TrialStatus = Required<BadgeProps>;

interface Props {
  test: PsychoTest;
  mode: TrialMode;
  stats: StatProps[];
  status: TrialStatus;
  /** Draws in a square whose side is `boardPixels`. */
  renderBoard: (boardPixels: number) => ReactNode;
  controls?: ReactNode;
}

/** The layout never scrolls, because a scroll would take touches from the trial. */
export function TrialLayout({ test, mode, stats, status, renderBoard, controls }: Props) {
  const [boardPixels, setBoardPixels] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setBoardPixels(Math.min(layout.width, layout.height, MAX_BOARD_PIXELS));
  }

  return (
    <FixedScreen
      header={
        <AppBar closes title={mode === 'warmUp' ? 'Calentamiento' : PSYCHO_TEST_NAMES[test]} />
      }
    >
      <Column fill style={styles.body}>
        <Row top>
          {stats.map((stat) => (
            <Stat key={stat.label} {...stat} centred />
          ))}
        </Row>
        <Row gap="sm" style={[styles.status, { backgroundColor: tones[status.tone].soft }]}>
          <Icon name={status.icon} size={20} tone={status.tone} />
          <Text variant="strong" tone={status.tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {status.label}
          </Text>
        </Row>
        <View style={styles.boardArea} onLayout={handleLayout}>
          {boardPixels > 0 && (
            <View testID="trial-board" style={{ width: boardPixels, height: boardPixels }}>
              {renderBoard(boardPixels)}
            </View>
          )}
        </View>
        {controls}
      </Column>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    userSelect: 'none',
  },
  status: { justifyContent: 'center', padding: spacing.sm, borderRadius: radius.control },
  boardArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
