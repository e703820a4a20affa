import type { OpenExam } from '@pista-b/core/exam';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../components/ui';
import { colors, radius, sizes, spacing } from '../../theme';

interface CellProps {
  number: number;
  isAnswered: boolean;
  isDouble: boolean;
  onPress: () => void;
}

function QuestionCell({ number, isAnswered, isDouble, onPress }: CellProps) {
  const status = isAnswered ? 'respondida' : 'sin responder';
  const tone = isAnswered ? 'inverse' : undefined;
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={`Pregunta ${number}${isDouble ? ' ×2, vale 2 puntos' : ''}, ${status}`}
        onPress={onPress}
        style={[styles.cell, isAnswered ? styles.answered : styles.unanswered]}
      >
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.6}>
          {number}
        </Text>
        {isDouble && (
          <Text variant="caption" tone={tone ?? 'primary'} maxFontSizeMultiplier={1.6}>
            ×2
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const LegendItem = ({ label, isAnswered }: { label: string; isAnswered: boolean }) => (
  <Row gap="sm">
    <View style={[styles.swatch, isAnswered ? styles.answered : styles.unanswered]} />
    <Text variant="small" tone="neutral">
      {label}
    </Text>
  </Row>
);

interface Props {
  exam: OpenExam;
  onSelect: (questionIndex: number) => void;
}

export const QuestionGrid = ({ exam, onSelect }: Props) => (
  <>
    <Row gap="base" wrap aria-hidden>
      <LegendItem label="Respondida" isAnswered />
      <LegendItem label="Sin responder" isAnswered={false} />
    </Row>
    <View style={styles.grid}>
      {exam.questionIds.map((id, index) => (
        <QuestionCell
          key={id}
          number={index + 1}
          isAnswered={exam.answers[index] !== null}
          isDouble={exam.doubleIds.includes(id)}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  column: { width: '20%', padding: spacing.xs },
  cell: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  swatch: { width: 16, height: 16, borderRadius: spacing.xs },
  answered: { backgroundColor: colors.primary },
  unanswered: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
});
