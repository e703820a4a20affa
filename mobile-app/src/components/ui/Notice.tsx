import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export interface NoticeProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
}

/** The outcome of something that the learner just did. Screen readers say it as it appears. */
export function Notice({ title, detail, tone = 'danger', icon = ICONS[tone] }: NoticeProps) {
  useAnnouncement(`${title}. ${detail ?? ''}`);
  return (
    <Row top role="alert" style={[styles.notice, { backgroundColor: tones[tone].soft }]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column gap="xs" fill>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
