import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, sizes, spacing } from '../../theme';
import { IconButton } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  label: string;
  hint?: string;
  error?: string;
  /** Hides what is typed, with a button that shows it. */
  secret?: boolean;
}

export function Field({ label, hint, error, secret, ...input }: Props) {
  const [shown, setShown] = useState(false);
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={error !== undefined}
          secureTextEntry={secret && !shown}
          style={styles.input}
          outlineStyle={styles.outline}
          contentStyle={secret && styles.besideButton}
          {...input}
        />
        {secret && (
          <View style={styles.reveal}>
            <IconButton
              icon={shown ? 'eye-off-outline' : 'eye-outline'}
              label={shown ? 'Ocultar lo escrito' : 'Mostrar lo escrito'}
              onPress={() => setShown(!shown)}
            />
          </View>
        )}
      </View>
      {note !== undefined && (
        <Text variant="small" tone={error ? 'danger' : 'neutral'} aria-live="polite">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { minHeight: sizes.button },
  outline: { borderRadius: radius.control },
  besideButton: { paddingRight: sizes.button },
  reveal: { position: 'absolute', right: spacing.xs },
});
