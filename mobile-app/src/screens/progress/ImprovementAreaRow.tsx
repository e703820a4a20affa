import type { WeakConcept } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { ConceptRow } from '../../components/course/ConceptRow';

export const ImprovementAreaRow = ({ concept, mistakeCount }: WeakConcept) => (
  <ConceptRow
    concept={concept}
    subtitle={`${counted(mistakeCount, 'error', 'errores')} · Capítulo ${concept.topic.chapterId}`}
  />
);
