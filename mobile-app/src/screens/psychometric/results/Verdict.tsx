import { View } from 'react-native';
import { Icon, type BadgeProps } from '../../../components/ui';

export const getVerdict = (isMet: boolean): Required<BadgeProps> =>
  isMet
    ? { label: 'Cumple la marca', tone: 'success', icon: 'checkmark-circle-outline' }
    : { label: 'No cumple la marca', tone: 'warning', icon: 'close-circle-outline' };

export function VerdictIcon({ isMet }: { isMet: boolean }) {
  const { label, tone, icon } = getVerdict(isMet);
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
