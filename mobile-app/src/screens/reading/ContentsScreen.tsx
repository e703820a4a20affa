import { hasRead } from '@pista-b/core/drill';
import { AppBar, ListCard, ListRow, NumberTile, Screen, Section } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

export function ContentsScreen({ navigation, route }: ScreenProps<'Contents'>) {
  const { chapterId, page: current } = route.params;
  const { topics } = found(useCourse().chapter(chapterId));
  const learner = useLearner();
  return (
    <Screen header={<AppBar title={`Índice del capítulo ${chapterId}`} />}>
      {topics.map((topic) => (
        <Section
          key={topic.id}
          title={hasRead(learner, topic) ? `${topic.title} · leído` : topic.title}
        >
          <ListCard>
            {topic.reading.map(({ number, title }) => (
              <ListRow
                key={number}
                leading={
                  <NumberTile number={number} tone={number === current ? 'primary' : 'neutral'} />
                }
                title={title}
                subtitle={number === current ? 'Vas aquí' : undefined}
                onPress={() => navigation.popTo('Reading', { chapterId, page: number })}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
