import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Drawn at the app's root, beyond the reach of the navigation and seat contexts. */
  children?: ReactNode;
}

/** Shown for as long as it is rendered. */
export const ConfirmDialog = ({
  title,
  message,
  confirm,
  cancelLabel = 'Cancelar',
  onCancel,
  children,
}: Props) => (
  <Portal>
    <Modal
      visible
      onDismiss={onCancel}
      overlayAccessibilityLabel="Descartar"
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text tone="neutral">{message}</Text>
        {children}
        <Button {...confirm} />
        <Button kind="quiet" label={cancelLabel} onPress={onCancel} />
      </ScrollView>
    </Modal>
  </Portal>
);

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
});
