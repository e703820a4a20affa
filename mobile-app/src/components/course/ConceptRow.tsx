import { isChapterLocked } from '@pista-b/core/access';
import type { CourseConcept } from '@pista-b/core/course';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useLearner } from '../../stores/study';
import { ListRow } from '../ui';

type Details = Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'trailing' | 'children' | 'onPress'
>;

/** Opens the concept. A locked one shows only its title and a padlock. */
export function ConceptRow({ concept, ...details }: Details & { concept: CourseConcept }) {
  const navigation = useNavigation();
  if (isChapterLocked(useLearner(), concept.topic.chapter)) {
    return <ListRow title={concept.title} locked onPress={() => navigation.navigate('Paywall')} />;
  }
  const open = () => navigation.navigate('Concept', { conceptId: concept.id });
  return <ListRow title={concept.title} onPress={open} {...details} />;
}
