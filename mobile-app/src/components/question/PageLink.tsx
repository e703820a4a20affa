import { isChapterLocked } from '@pista-b/core/access';
import type { CourseConcept } from '@pista-b/core/course';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStudy } from '../../stores/study';
import { colors, radius, spacing } from '../../theme';
import { Column, Icon, Padlock, Text, Touchable } from '../ui';

const citation = (source: string) =>
  source.replace(/^p\./, 'libro de CONASET, pág.').replace(/^pp\./, 'libro de CONASET, págs.');

/** Opens the reading page that teaches a concept, and names the official source behind it. */
export function PageLink({ concept, page }: { concept: CourseConcept; page: number }) {
  const navigation = useNavigation();
  const { topic } = concept;
  const locked = useStudy(({ learner }) => isChapterLocked(learner, topic.chapter));
  const open = () =>
    locked
      ? navigation.navigate('Paywall')
      : navigation.navigate('Page', { chapterId: topic.chapterId, page });
  return (
    <>
      <Touchable role="link" onPress={open} style={styles.link}>
        <Column gap="xs" fill>
          <Text variant="strong" tone="primary">{`Repasar pág. ${page}`}</Text>
          <Text
            variant="small"
            tone="neutral"
          >{`Capítulo ${topic.chapterId} · ${topic.title}`}</Text>
        </Column>
        {locked ? <Padlock /> : <Icon name="book-outline" tone="primary" />}
      </Touchable>
      <Text variant="small" tone="neutral">{`Fuente: ${citation(concept.source)}`}</Text>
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
