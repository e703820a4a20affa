import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, radius, spacing } from '../../theme';

/** A road that runs towards the Andes. */
export const RoadAhead = () => (
  <View aria-hidden style={styles.frame}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 240"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={208} cy={52} r={15} fill={colors.card} />
      <Path
        d="M0 140V116l44-34 30 22 46-46 52 52 32-24 38 30 34-26 44 34v16z"
        fill={colors.primaryLight}
      />
      <Path
        d="M120 58l20 20-12-3-8 9-8-9-12 3zM44 82l14 10-9-1-5 6-5-6-8 1zM204 86l13 10-8-1-5 6-5-6-8 1z"
        fill={colors.card}
      />
      <Path d="M0 136h320v104H0z" fill={colors.primary} />
      <Path d="M152 136h16l118 104H34z" fill={colors.text} />
      <Path
        d="M159.4 139h1.2l.3 7h-1.8zM158.8 153h2.4l.5 13h-3.4zM157.8 176h4.4l.8 20h-6zM156.4 210h7.2l1.2 30h-9.6z"
        fill={colors.card}
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 440,
    marginTop: spacing.base,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primarySoft,
  },
});
