import type { Sign } from '@pista-b/core/course';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/course/Picture';
import { Text, Touchable } from '../../components/ui';
import { cardShadow, colors, radius, spacing } from '../../theme';

const PICTURE_HEIGHT = 80;

const SignTile = memo(function SignTile({ sign }: { sign: Sign }) {
  const navigation = useNavigation();
  const { code, name, meaning, imageRef } = sign;
  return (
    <Touchable onPress={() => navigation.navigate('Sign', { code })} style={styles.tile}>
      <View style={styles.picture}>
        <Picture imageRef={imageRef} maxHeight={PICTURE_HEIGHT} />
      </View>
      <Text variant="caption" tone="primary" centred>
        {code}
      </Text>
      <Text variant="label" centred>
        {name}
      </Text>
      <Text variant="caption" tone="neutral" numberOfLines={3} style={styles.meaning}>
        {meaning}
      </Text>
    </Touchable>
  );
});

/** Each cell is 1/`columnCount` wide, also in a last row with fewer `signs`. */
export const SignGridRow = ({ signs, columnCount }: { signs: Sign[]; columnCount: number }) => (
  <View style={styles.row}>
    {signs.map((sign) => (
      <View key={sign.code} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <SignTile sign={sign} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  picture: { height: PICTURE_HEIGHT, justifyContent: 'center', marginBottom: spacing.xs },
  meaning: { fontWeight: '400' },
});
