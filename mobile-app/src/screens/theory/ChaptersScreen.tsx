import { unlockedConcepts } from '@pista-b/core/access';
import type { CourseChapter } from '@pista-b/core/course';
import { masteryPercent, openMistakes, tiersOf } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { MasteryBar } from '../../components/course/MasteryBar';
import {
  IconButton,
  ListCard,
  ListRow,
  NumberTile,
  Screen,
  Section,
  TabTitle,
} from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useLock } from '../../hooks/useLock';
import { useCourse } from '../../stores/context';
import { useLearner, useMoment } from '../../stores/study';

function ChapterRow({ chapter }: { chapter: CourseChapter }) {
  const navigation = useNavigation();
  const percent = masteryPercent(useLearner(), chapter.concepts);
  const access = useLock()({ kind: 'chapter', chapter }, () =>
    navigation.navigate('Chapter', { chapterId: chapter.id }),
  );
  return (
    <ListRow
      leading={
        <NumberTile
          number={chapter.id}
          tone={access.locked ? 'neutral' : percent === 100 ? 'success' : 'primary'}
        />
      }
      title={chapter.title}
      subtitle={`${percent}% de ${chapter.concepts.length} conceptos`}
      {...access}
    >
      <MasteryBar concepts={chapter.concepts} />
    </ListRow>
  );
}

export function ChaptersScreen() {
  const navigation = useNavigation();
  const { startSession } = useDrill();
  const course = useCourse();
  const learner = useLearner();
  const mistakes = openMistakes(course, learner).length;
  const fading = tiersOf(unlockedConcepts(course, learner), learner, useMoment().now).fading.length;
  return (
    <Screen
      header={
        <TabTitle title="Teoría">
          <IconButton
            icon="search-outline"
            label="Buscar"
            onPress={() => navigation.navigate('Search')}
          />
        </TabTitle>
      }
    >
      <ListCard>
        <ListRow
          icon="shuffle-outline"
          title="Sesión de todo el curso"
          subtitle="Lo más urgente primero"
          onPress={() => startSession({ kind: 'course' })}
        />
        {fading > 0 && (
          <ListRow
            icon="hourglass-outline"
            tone="warning"
            title="Repaso"
            subtitle={`${counted(fading, 'concepto')} que podrías olvidar`}
            onPress={() => startSession({ kind: 'review' })}
          />
        )}
        <ListRow
          icon="bandage-outline"
          tone={mistakes > 0 ? 'danger' : 'primary'}
          title="Mis errores"
          subtitle={mistakes > 0 ? `${mistakes} por corregir` : 'Ninguno pendiente'}
          onPress={() => navigation.navigate('Mistakes')}
        />
        <ListRow
          icon="compass-outline"
          title="Guía"
          subtitle="Trámite, señales y distancias"
          onPress={() => navigation.navigate('Guide')}
        />
      </ListCard>
      <Section title="Capítulos">
        <ListCard>
          {course.chapters.map((chapter) => (
            <ChapterRow key={chapter.id} chapter={chapter} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
