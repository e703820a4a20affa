import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';

interface Props {
  /** Stays at the top: usually an AppBar. */
  header?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose body manages its own scrolling, such as a long list or a canvas. */
export function FixedScreen({ header, footer, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const clear = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, clear]}>
        {header && <View style={styles.column}>{header}</View>}
        {children}
        {footer && (
          <View style={styles.footerEdge}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const ScrollBody = ({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) => (
  <ScrollView
    ref={ref}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={bodyStyle}
  >
    {children}
  </ScrollView>
);

export const Screen = ({ children, ...frame }: Props) => (
  <FixedScreen {...frame}>
    <ScrollBody>{children}</ScrollBody>
  </FixedScreen>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  body: { flexGrow: 1, gap: spacing.base, padding: spacing.xl, paddingTop: spacing.sm },
  footerEdge: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});

/** For a list that takes the place of a ScrollBody. */
export const bodyStyle = [styles.column, styles.body];
