import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { colors, radius, spacing } from '../../../theme';

/**
 * Calls `onPress` with the system's timestamp of the touch. It uses the responder events because
 * Pressable can delay `onPressIn`, and gesture-handler's events carry no timestamp.
 */
export function BrakePedal({ onPress }: { onPress: (timestampMs: number) => void }) {
  const [isPressed, setIsPressed] = useState(false);
  const handleTouchEnd = () => setIsPressed(false);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent) {
    setIsPressed(true);
    onPress(nativeEvent.timestamp);
  }

  return (
    <View
      accessible
      role="button"
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchStart}
      onResponderRelease={handleTouchEnd}
      onResponderTerminate={handleTouchEnd}
      style={[styles.pedal, isPressed && styles.pressed]}
    >
      <Icon name="hand-left-outline" size={28} tone="inverse" />
      <Text variant="title" tone="inverse" maxFontSizeMultiplier={1.4}>
        Freno
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pedal: {
    height: '24%',
    maxHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  pressed: { backgroundColor: colors.primaryDeep, transform: [{ scale: 0.97 }] },
});
