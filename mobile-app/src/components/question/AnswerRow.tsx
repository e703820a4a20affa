import type { CourseQuestion } from '@pista-b/core/course';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Icon, Text, Touchable } from '../ui';

interface Props {
  question: CourseQuestion;
  chosenIndex: number | null;
  contextId: string;
  /** By default, the page to review. */
  caption?: string;
}

/** A past answer in a list. It opens the question with its explanation. */
export function AnswerRow({ question, chosenIndex, contextId, caption }: Props) {
  const navigation = useNavigation();
  const right = chosenIndex === question.correctIndex;
  const open = () =>
    navigation.navigate('AnswerReview', { questionId: question.id, chosenIndex, contextId });
  return (
    <Touchable onPress={open} style={styles.row}>
      <Icon
        name={right ? 'checkmark-circle-outline' : 'close-circle-outline'}
        tone={right ? 'success' : 'danger'}
      />
      <Column gap="xs" fill>
        <Text variant="small">{question.text}</Text>
        <Text variant="caption" tone="primary">
          {caption ?? `Capítulo ${question.concept.topic.chapterId} · pág. ${question.reviewPage}`}
        </Text>
      </Column>
      <Icon name="chevron-forward-outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
