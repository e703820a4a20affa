import { isChapterLocked } from '@pista-b/core/access';
import type { CourseConcept, Question } from '@pista-b/core/course';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStudy } from '../../stores/study';
import { colors, radius, spacing } from '../../theme';
import { Column, Icon, Padlock, Text, Touchable } from '../ui';

const formatCitation = (source: string) =>
  source.replace(/^p\./, 'libro de CONASET, pág.').replace(/^pp\./, 'libro de CONASET, págs.');

interface Props {
  concept: CourseConcept;
  /** Defaults to the concept's first question. */
  question?: Question;
}

/** Opens the reading page that teaches a concept, and names the official source behind it. */
export function PageLink({ concept, question = concept.questions[0] }: Props) {
  const navigation = useNavigation();
  const { topic } = concept;
  const page = question?.reviewPage ?? topic.page;
  const locked = useStudy(({ learner }) => isChapterLocked(learner, topic.chapter));
  const openPage = () =>
    locked
      ? navigation.navigate('Paywall')
      : navigation.navigate('Page', { chapterId: topic.chapterId, page });
  return (
    <>
      <Touchable role="link" onPress={openPage} style={styles.link}>
        <Column gap="xs" fill>
          <Text variant="strong" tone="primary">{`Repasar pág. ${page}`}</Text>
          <Text
            variant="small"
            tone="neutral"
          >{`Capítulo ${topic.chapterId} · ${topic.title}`}</Text>
        </Column>
        {locked ? <Padlock /> : <Icon name="book-outline" tone="primary" />}
      </Touchable>
      <Text variant="small" tone="neutral">{`Fuente: ${formatCitation(concept.source)}`}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
  },
});
