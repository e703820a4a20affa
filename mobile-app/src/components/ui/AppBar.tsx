import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Actions, at the right. */
  children?: ReactNode;
}

/** With `closes`, it leaves an activity instead of going back a level. */
export function AppBar({ title, closes, children }: Props & { closes?: boolean }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={closes ? 'close-outline' : 'arrow-back-outline'}
        label={closes ? 'Salir' : 'Volver'}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Text variant="heading" role="heading" numberOfLines={2} fill>
          {title}
        </Text>
      )}
      {children}
    </Row>
  );
}

/** The header of a tab's own screen. */
export const TabTitle = ({ title, children }: Props) => (
  <Row gap="xs" style={[styles.bar, styles.tab]}>
    <Text variant="display" role="heading" maxFontSizeMultiplier={1.4} fill>
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.md },
  tab: { marginTop: spacing.md, paddingLeft: spacing.xl },
});
