import { getResultHistory } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, ListRow, Section } from '../../components/ui';
import { useLearner } from '../../stores/study';
import { ResultRow } from './ResultRow';

const PREVIEW_COUNT = 3;

export function RecentResults() {
  const navigation = useNavigation();
  const results = getResultHistory(useLearner());
  return (
    <Section title="Resultados">
      <ListCard>
        {results.length === 0 && (
          <ListRow
            icon="clipboard-outline"
            tone="neutral"
            title="Aún no tienes resultados"
            subtitle="Completa un ensayo, una ruta o un test psicotécnico y lo verás aquí."
          />
        )}
        {results.slice(0, PREVIEW_COUNT).map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
        {results.length > PREVIEW_COUNT && (
          <Button
            kind="quiet"
            label={`Ver los ${results.length} resultados`}
            onPress={() => navigation.navigate('ResultHistory')}
          />
        )}
      </ListCard>
    </Section>
  );
}
