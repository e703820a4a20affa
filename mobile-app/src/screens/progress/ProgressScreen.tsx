import { useDeferredValue } from 'react';
import { Screen, TabTitle } from '../../components/ui';
import { AchievementGrid } from './AchievementGrid';
import { RecentResults } from './RecentResults';
import { StreakCalendar } from './StreakCalendar';
import { TopImprovementAreas } from './TopImprovementAreas';

export function ProgressScreen() {
  // The calendar and the grid hold most of the views, so they mount in a second, deferred render.
  const isInitialRender = useDeferredValue(false, true);
  return (
    <Screen header={<TabTitle title="Progreso" />}>
      <TopImprovementAreas />
      <RecentResults />
      {!isInitialRender && (
        <>
          <StreakCalendar />
          <AchievementGrid />
        </>
      )}
    </Screen>
  );
}
