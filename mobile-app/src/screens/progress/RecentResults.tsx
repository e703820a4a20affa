import { getResultHistory } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import { ListRow, Section } from '../../components/ui';
import { useLearner } from '../../stores/study';
import { PreviewList } from './PreviewList';
import { ResultRow } from './ResultRow';

export function RecentResults() {
  const navigation = useNavigation();
  const results = getResultHistory(useLearner());
  return (
    <Section title="Resultados">
      <PreviewList
        items={results}
        renderItem={(result) => <ResultRow key={result.id} result={result} />}
        emptyState={
          <ListRow
            icon="clipboard-outline"
            tone="neutral"
            title="Aún no tienes resultados"
            subtitle="Completa un ensayo, una ruta o un test psicométrico y lo verás aquí."
          />
        }
        showAllLabel={`Ver los ${results.length} resultados`}
        onShowAll={() => navigation.navigate('ResultHistory')}
      />
    </Section>
  );
}
