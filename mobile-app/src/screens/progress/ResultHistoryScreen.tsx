import { getResultHistory } from '@pista-b/core/progress';
import { FlatList } from 'react-native';
import { AppBar, bodyStyle, FixedScreen, ListCard } from '../../components/ui';
import { useLearner } from '../../stores/study';
import { ResultRow } from './ResultRow';

export function ResultHistoryScreen() {
  const results = getResultHistory(useLearner());
  return (
    <FixedScreen header={<AppBar title="Historial de resultados" />}>
      <FlatList
        contentContainerStyle={bodyStyle}
        data={results}
        windowSize={7}
        renderItem={({ item }) => (
          <ListCard>
            <ResultRow result={item} />
          </ListCard>
        )}
      />
    </FixedScreen>
  );
}
