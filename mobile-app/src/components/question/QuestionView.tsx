import type { CourseQuestion } from '@pista-b/core/course';
import { optionOrder } from '@pista-b/core/drill';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { ZoomablePicture } from '../course/ZoomablePicture';
import { Column, Text } from '../ui';
import { Option, type OptionMark } from './Option';

const SCENE_HEIGHT = 220;
const SIGN_HEIGHT = 140;
/** In a shorter window, pictures shrink in proportion so that the options stay visible. */
const FULL_SIZE_WINDOW_HEIGHT = 940;

interface Props {
  question: CourseQuestion;
  /** The session, exam or drive. It fixes the order of the options. */
  contextId: string;
  chosenIndex: number | null;
  /** Whether to mark the right option. */
  revealed: boolean;
  onChoose?: (index: number) => void;
}

const Prompt = memo(function Prompt({ question }: Pick<Props, 'question'>) {
  const { imageRef, imageAlt, text } = question;
  const scale = Math.min(1, useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT);
  return (
    <>
      {imageRef !== undefined && (
        <ZoomablePicture
          imageRef={imageRef}
          alt={imageAlt}
          maxHeight={scale * (imageRef.startsWith('sign-') ? SIGN_HEIGHT : SCENE_HEIGHT)}
        />
      )}
      <Text variant="heading" role="heading" testID="question">
        {text}
      </Text>
    </>
  );
});

export function QuestionView({ question, contextId, chosenIndex, revealed, onChoose }: Props) {
  function getMark(index: number): OptionMark {
    const chosen = index === chosenIndex;
    if (!revealed) return chosen ? 'picked' : 'none';
    if (index === question.correctIndex) return chosen ? 'right' : 'missed';
    return chosen ? 'wrong' : 'none';
  }

  return (
    <>
      <Prompt question={question} />
      <Column gap="sm" role="radiogroup" aria-label="Alternativas">
        {optionOrder(question, contextId).map((index, position) => (
          <Option
            key={position}
            index={index}
            text={question.options[index] ?? ''}
            mark={getMark(index)}
            onChoose={onChoose}
          />
        ))}
      </Column>
    </>
  );
}
