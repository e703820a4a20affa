import type { CoursePage, CourseTopic } from '@pista-b/core/course';
import { seatStore } from './context';
import { momentOf } from './study';

interface ReadingState {
  /** The page that the learner is on, if it is in this chapter or topic, or else its first. */
  placeIn: (part: { reading: CoursePage[] }) => number;
  keepPlace: (page: CoursePage) => void;
  finishTopic: (topic: CourseTopic) => Promise<void>;
}

export const useReading = seatStore<ReadingState>(({ journal, save, world }) => () => ({
  placeIn({ reading }) {
    const { readingPlaces } = journal.snapshot.device;
    const kept = reading.find(({ chapterId, number }) => readingPlaces[chapterId] === number);
    return (kept ?? reading[0])?.number ?? 1;
  },

  keepPlace({ chapterId, number }) {
    const { readingPlaces } = journal.snapshot.device;
    void save({ device: { readingPlaces: { ...readingPlaces, [chapterId]: number } } });
  },

  finishTopic(topic) {
    const { now, today } = momentOf(world.clock);
    const data = { topicId: topic.id, finishedAt: new Date(now).toISOString(), day: today };
    return save({ records: [{ kind: 'topicReading', id: world.newId(), data }] });
  },
}));
