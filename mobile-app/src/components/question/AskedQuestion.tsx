import {
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ScrollBody } from '../ui';
import { Feedback } from './Feedback';
import { QuestionView } from './QuestionView';

/** The height of the options that stays visible when the explanation scrolls into view. */
const VISIBLE_OPTIONS_HEIGHT = 230;

type Props = Omit<ComponentProps<typeof QuestionView>, 'revealed'> & {
  /** Rendered inside the feedback card, after the explanation. */
  children?: ReactNode;
};

/** The scrolling body of a question with immediate feedback. */
export function AskedQuestion({ children, ...questionProps }: Props) {
  const { question, chosenIndex } = questionProps;
  const isAnswered = chosenIndex !== null;
  // The options' marks paint first, because mounting the feedback card takes longer than a frame.
  const isCardReady = useDeferredValue(isAnswered);
  const scrollView = useRef<ScrollView>(null);

  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    scrollView.current?.flashScrollIndicators();
  }, [question]);

  const scrollToCard = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollView.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - VISIBLE_OPTIONS_HEIGHT) });

  return (
    <ScrollBody ref={scrollView}>
      <QuestionView {...questionProps} revealed={isAnswered} />
      {isAnswered && isCardReady && (
        <View onLayout={scrollToCard}>
          <Feedback question={question} chosenIndex={chosenIndex}>
            {children}
          </Feedback>
        </View>
      )}
    </ScrollBody>
  );
}
