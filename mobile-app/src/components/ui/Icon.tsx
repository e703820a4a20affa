import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'inverse';
}

/** Decoration: whatever holds it carries the label. The box keeps its room while the font loads. */
export const Icon = ({ name, size = 22, tone = 'neutral' }: Props) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <Ionicons
      name={name}
      size={size}
      color={tone === 'inverse' ? colors.onPrimary : tones[tone].strong}
    />
  </View>
);

/** An icon on a tinted square. */
export const IconTile = ({ name, size = 40, tone = 'primary' }: Props & { tone?: Tone }) => (
  <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].soft }]}>
    <Icon name={name} size={size * 0.55} tone={tone} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
