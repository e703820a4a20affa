import { useEffect } from 'react';
import {
  AppBar,
  Button,
  FixedScreen,
  IconButton,
  ProgressBar,
  Row,
  ScrollBody,
} from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useDrill } from '../../hooks/useDrill';
import { useCourse } from '../../stores/context';
import { useReading } from '../../stores/reading-store';
import { PageText } from './PageText';
import { Swipeable } from './Swipeable';
import { TopicEnd } from './TopicEnd';

export function ReadingScreen({ navigation, route }: ScreenProps<'Reading'>) {
  const { chapterId, page: number, atTopicEnd } = route.params;
  const { reading } = found(useCourse().chapter(chapterId));
  const page = found(reading[number - 1]);
  const { topic } = page;
  const { keepPlace, finishTopic } = useReading((state) => state);
  const { startSession } = useDrill();

  const place = atTopicEnd ? found(reading[number % reading.length]) : page;
  useEffect(() => keepPlace(place), [keepPlace, place]);

  const turnTo = (next: number) => navigation.setParams({ page: next, atTopicEnd: false });
  const back = () => turnTo(Math.max(1, number - 1));

  function forward() {
    if (page !== topic.reading.at(-1)) return turnTo(number + 1);
    void finishTopic(topic);
    navigation.setParams({ atTopicEnd: true });
  }

  function practise() {
    navigation.goBack();
    startSession({ kind: 'topic', topicId: topic.id });
  }

  if (atTopicEnd) {
    const readOn = number < reading.length ? () => turnTo(number + 1) : undefined;
    return <TopicEnd topic={topic} onPractise={practise} onReadOn={readOn} />;
  }
  return (
    <FixedScreen
      header={
        <AppBar title={`Pág. ${number} de ${reading.length}`}>
          <IconButton
            icon="search-outline"
            label="Buscar"
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="list-outline"
            label="Índice"
            onPress={() => navigation.navigate('Contents', { chapterId, page: number })}
          />
        </AppBar>
      }
      footer={
        <Row gap="sm" wrap>
          <Button kind="secondary" label="Anterior" disabled={number === 1} onPress={back} fill />
          <Button label="Siguiente" onPress={forward} fill />
        </Row>
      }
    >
      <ScrollBody key={number}>
        <ProgressBar done={(topic.reading.indexOf(page) + 1) / topic.reading.length} />
        <Swipeable onForward={forward} onBack={back}>
          <PageText page={page} />
        </Swipeable>
      </ScrollBody>
    </FixedScreen>
  );
}
