import { weakConcepts } from '@pista-b/core/drill';
import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, ListRow, Section } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { ImprovementAreaRow } from './ImprovementAreaRow';

const PREVIEW_COUNT = 3;

export function TopImprovementAreas() {
  const navigation = useNavigation();
  const areas = weakConcepts(useCourse(), useLearner());
  return (
    <Section title="Áreas por mejorar">
      <ListCard>
        {areas.length === 0 && (
          <ListRow
            icon="checkmark-done-outline"
            tone="neutral"
            title="Nada por reforzar"
            subtitle="Responde preguntas en Teoría. Los conceptos que falles aparecerán aquí."
          />
        )}
        {areas.slice(0, PREVIEW_COUNT).map((area) => (
          <ImprovementAreaRow key={area.concept.id} {...area} />
        ))}
        {areas.length > PREVIEW_COUNT && (
          <Button
            kind="quiet"
            label={`Ver los ${areas.length} conceptos`}
            onPress={() => navigation.navigate('ImprovementAreas')}
          />
        )}
      </ListCard>
    </Section>
  );
}
