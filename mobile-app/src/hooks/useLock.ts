import { needsPremium, type Offering } from '@pista-b/core/access';
import { useNavigation } from '@react-navigation/native';
import { useLearner } from '../stores/study';

/** Gives a control's `locked` and `onPress`: a locked offering opens the Paywall instead. */
export function useLock() {
  const navigation = useNavigation();
  const learner = useLearner();
  return (offering: Offering, open: () => void) => {
    const locked = needsPremium(learner, offering);
    return { locked, onPress: locked ? () => navigation.navigate('Paywall') : open };
  };
}
