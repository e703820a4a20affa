import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Stands in the middle of the room that is left. */
  fill?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** The centred opening of a result, or of an empty or failed state. */
export const Headline = ({ icon, tone, title, message, fill, children }: Props) => (
  <Column style={[styles.headline, fill && styles.fill]}>
    <IconTile name={icon} tone={tone} size={64} />
    <Text variant="title" role="heading" centred>
      {title}
    </Text>
    {message !== undefined && (
      <Text tone="neutral" centred>
        {message}
      </Text>
    )}
    {children}
  </Column>
);

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingVertical: spacing.base },
  fill: { flexGrow: 1, justifyContent: 'center' },
});
