import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Whatever can be tapped: it has a role, and shows that it was pressed. */
export const Touchable = ({ style, ...rest }: Props) => (
  <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
