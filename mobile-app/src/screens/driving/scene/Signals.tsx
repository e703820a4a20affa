import { getLightColor, LIGHT_COLORS, type LightColor } from '@pista-b/core/driving';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Picture } from '../../../components/course/Picture';
import { Text } from '../../../components/ui';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { radius } from '../../../theme';
import { LAMP_COLORS, SCENE_COLORS } from './palette';

const LIGHT_LABELS: Record<LightColor, string> = {
  red: 'Luz roja',
  amber: 'Luz amarilla',
  green: 'Luz verde',
};

export const SignPicture = ({ imageRef, size }: { imageRef: string; size: number }) => (
  <View style={{ width: size, height: size }}>
    <Picture imageRef={imageRef} maxHeight={size} />
  </View>
);

/** Sign RR-1. The bundle's picture of it shows only 50 km/h. */
export const SpeedLimitSign = ({ kmh, size }: { kmh: number; size: number }) => (
  <View
    accessible
    role="img"
    aria-label={`Velocidad máxima: ${kmh} km/h`}
    style={[styles.limit, { width: size, height: size, borderWidth: size / 9 }]}
  >
    <Text
      variant="title"
      allowFontScaling={false}
      style={{ fontSize: size * 0.44, lineHeight: size * 0.54 }}
    >
      {kmh}
    </Text>
  </View>
);

interface TrafficLightHeadProps {
  session: DrivingSession;
  lightIndex: number;
  height: number;
}

export function TrafficLightHead({ session, lightIndex, height }: TrafficLightHeadProps) {
  const litColor = useStore(session, ({ current }) => {
    const state = current.trafficLights[lightIndex];
    return state && getLightColor(state);
  });
  if (!litColor) return null;
  const lampStyle = { width: height / 4, height: height / 4, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="img"
      aria-label={LIGHT_LABELS[litColor]}
      style={[styles.housing, { height, width: height * 0.42 }]}
    >
      {LIGHT_COLORS.map((color) => (
        <View
          key={color}
          style={[
            lampStyle,
            { backgroundColor: color === litColor ? LAMP_COLORS[color] : SCENE_COLORS.unlitLamp },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  limit: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: SCENE_COLORS.signRed,
    backgroundColor: SCENE_COLORS.white,
  },
  housing: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.small,
    backgroundColor: SCENE_COLORS.ink,
  },
});
