import type { CourseChapter } from '@pista-b/core/course';
import { countStates } from '@pista-b/core/drill';
import { CONCEPT_STATES } from '@pista-b/core/records';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { STATE_LOOKS } from '../../components/course/ConceptState';
import { Row, Text, Touchable } from '../../components/ui';
import { useLearner } from '../../stores/study';
import { radius, sizes, spacing, tones } from '../../theme';

/** How many of a chapter's concepts are in each state. Each count opens its list. */
export function StateCounts({ chapter }: { chapter: CourseChapter }) {
  const navigation = useNavigation();
  const counts = countStates(useLearner(), chapter.concepts);
  return (
    <Row gap="sm" wrap>
      {CONCEPT_STATES.map((state) => {
        const { label, tone } = STATE_LOOKS[state];
        return (
          <Touchable
            key={state}
            aria-label={`${label}: ${counts[state]}`}
            onPress={() =>
              navigation.navigate('Concepts', { chapterId: chapter.id, conceptState: state })
            }
            style={[styles.count, { backgroundColor: tones[tone].soft }]}
          >
            <Text variant="label" tone={tone}>
              {label}
            </Text>
            <Text variant="heading" tone={tone}>
              {counts[state]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
