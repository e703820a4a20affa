import { Column, Text } from '../../components/ui';

export interface StatProps {
  label: string;
  value: string;
  centred?: boolean;
}

/** A labelled figure that shares a row equally with others. */
export const Stat = ({ label, value, centred }: StatProps) => (
  <Column accessible gap="xs" fill>
    <Text variant="caption" tone="neutral" centred={centred} maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
    <Text variant="heading" centred={centred} maxFontSizeMultiplier={1.4}>
      {value}
    </Text>
  </Column>
);
