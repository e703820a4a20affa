import { weakConcepts } from '@pista-b/core/drill';
import { useNavigation } from '@react-navigation/native';
import { ListRow, Section } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { ImprovementAreaRow } from './ImprovementAreaRow';
import { PreviewList } from './PreviewList';

export function TopImprovementAreas() {
  const navigation = useNavigation();
  const areas = weakConcepts(useCourse(), useLearner());
  return (
    <Section title="Áreas por mejorar">
      <PreviewList
        items={areas}
        renderItem={(area) => <ImprovementAreaRow key={area.concept.id} {...area} />}
        emptyState={
          <ListRow
            icon="checkmark-done-outline"
            tone="neutral"
            title="Nada por reforzar"
            subtitle="Responde preguntas en Teoría. Los conceptos que falles aparecerán aquí."
          />
        }
        showAllLabel={`Ver los ${areas.length} conceptos`}
        onShowAll={() => navigation.navigate('ImprovementAreas')}
      />
    </Section>
  );
}
