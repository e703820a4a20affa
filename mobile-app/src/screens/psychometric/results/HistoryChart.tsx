import { getMeasuredValue, meetsPassMark, type Limit } from '@pista-b/core/psychometric';
import type { PsychoAttempt } from '@pista-b/core/records';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, Column, Text } from '../../../components/ui';
import { colors } from '../../../theme';
import { formatLimit, formatMeasure, MEASURES } from './measure-formats';

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const MIN_COLUMN_COUNT = 5;
const BAR_WIDTH_RATIO = 0.5;
/** Leaves space above the tallest bar and above the pass mark's line. */
const SCALE_MARGIN = 1.1;

interface Props {
  /** From oldest to newest. */
  attempts: readonly (PsychoAttempt & { number: number })[];
  limit: Limit;
}

/** One bar per attempt for `limit.measure`, with the limit as a dashed line. */
export function HistoryChart({ attempts, limit }: Props) {
  const { label } = MEASURES[limit.measure];
  const getValue = (attempt: PsychoAttempt) => getMeasuredValue(attempt, limit.measure) ?? 0;
  const scale = CHART_HEIGHT / (Math.max(limit.value, ...attempts.map(getValue)) * SCALE_MARGIN);
  const limitY = CHART_HEIGHT - limit.value * scale;
  const columnPercent = 100 / Math.max(attempts.length, MIN_COLUMN_COUNT);
  const valueList = attempts.map((attempt) => formatMeasure(attempt, limit.measure)).join('; ');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{`${label} por intento`}</Text>
        <Text variant="small" tone="neutral">{`La línea es la marca: ${formatLimit(limit)}`}</Text>
      </Column>
      <Column gap="xs" accessible role="img" aria-label={`${label} por intento: ${valueList}`}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {attempts.map((attempt, index) => {
            const barHeight = Math.max(getValue(attempt) * scale, MIN_BAR_HEIGHT);
            return (
              <Rect
                key={attempt.number}
                x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
                y={CHART_HEIGHT - barHeight}
                width={`${BAR_WIDTH_RATIO * columnPercent}%`}
                height={barHeight}
                rx={4}
                fill={meetsPassMark(attempt) ? colors.primary : colors.lineStrong}
              />
            );
          })}
          <Line
            x1={0}
            x2="100%"
            y1={limitY}
            y2={limitY}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray={[8, 6]}
          />
        </Svg>
        <View style={styles.axis}>
          {attempts.map(({ number }) => (
            <Text
              key={number}
              variant="caption"
              tone="neutral"
              centred
              maxFontSizeMultiplier={1.2}
              style={{ width: `${columnPercent}%` }}
            >
              {number}
            </Text>
          ))}
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
});
