import type { Moment } from '@pista-b/core/calendar';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Clock } from '../services/world';
import { useSeat } from './context';
import type { StudyState } from './seat';

/**
 * A slice of the journal's last commit. A screen that is out of sight catches up when it returns,
 * so an answer never pays for redrawing the screens beneath the quiz.
 */
export function useStudy<Slice>(select: (state: StudyState) => Slice): Slice {
  const { study } = useSeat();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        study.subscribe(() => screen?.isFocused() !== false && notify()),
        screen?.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [study, screen],
  );
  return useSyncExternalStore(subscribe, () => select(study.getState()));
}

export const useLearner = () => useStudy((state) => state.learner);

/** The server's count, plus the sessions that it has yet to hear of. */
export const useWheels = () =>
  useStudy(({ device, unsent }) => (device.user?.wheels ?? 0) + unsent.sessions);

export function momentOf(clock: Clock): Moment {
  const now = clock.now();
  return { now, today: clock.dayOf(now) };
}

const STALE_AFTER_MS = 60_000;

/** The present, as of when the screen or the app last came into view. */
export function useMoment(): Moment {
  const { world } = useSeat();
  const screen = use(NavigationContext);
  const [moment, setMoment] = useState(() => momentOf(world.clock));
  useEffect(() => {
    const refresh = () =>
      setMoment((shown) => {
        const present = momentOf(world.clock);
        const stillGood = present.today === shown.today && present.now - shown.now < STALE_AFTER_MS;
        return stillGood ? shown : present;
      });
    const stops = [world.onForeground(refresh), screen?.addListener('focus', refresh)];
    return () => stops.forEach((stop) => stop?.());
  }, [world, screen]);
  return moment;
}
