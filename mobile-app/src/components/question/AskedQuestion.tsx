import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ScrollBody } from '../ui';
import { Feedback } from './Feedback';
import { QuestionView } from './QuestionView';

/** How much of the options stays in sight when the feedback scrolls into view. */
const OPTIONS_IN_SIGHT = 230;

type Props = Omit<ComponentProps<typeof QuestionView>, 'revealed'> & {
  /** Goes in the feedback, after the explanation. */
  children?: ReactNode;
};

/** The scrolling body of a question that gives its feedback at once. */
export function AskedQuestion({ children, ...asked }: Props) {
  const { question, chosenIndex } = asked;
  const body = useRef<ScrollView>(null);

  useLayoutEffect(() => {
    body.current?.scrollTo({ y: 0, animated: false });
  }, [question]);

  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    body.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - OPTIONS_IN_SIGHT) });

  return (
    <ScrollBody ref={body}>
      <QuestionView {...asked} revealed={chosenIndex !== null} />
      {chosenIndex !== null && (
        <View onLayout={reveal}>
          <Feedback question={question} chosenIndex={chosenIndex}>
            {children}
          </Feedback>
        </View>
      )}
    </ScrollBody>
  );
}
