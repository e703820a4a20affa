import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `isLocked`, disables iOS's back swipe, which captures a thumb near the left edge. */
export function useBackSwipeLock(isLocked: boolean) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'ios') return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}
