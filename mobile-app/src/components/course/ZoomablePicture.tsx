import { useState, type ComponentProps } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardShadow, colors, radius, spacing } from '../../theme';
import { Button, Icon, Row, Touchable } from '../ui';
import { Picture } from './Picture';

type Props = ComponentProps<typeof Picture>;

function Enlarged({ imageRef, alt, onClose }: Omit<Props, 'maxHeight'> & { onClose: () => void }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [close, setClose] = useState(false);
  return (
    <Modal aria-label="Imagen ampliada" animationType="fade" onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.stage}>
          <View style={{ width: close ? width * 2 : width }}>
            <Picture imageRef={imageRef} alt={alt} maxHeight={height * 0.75} />
          </View>
        </ScrollView>
        <Row style={styles.actions}>
          <Button
            kind="secondary"
            icon={close ? 'remove-outline' : 'add-outline'}
            label={close ? 'Alejar' : 'Acercar'}
            onPress={() => setClose(!close)}
            fill
          />
          <Button label="Cerrar" onPress={onClose} fill />
        </Row>
      </View>
    </Modal>
  );
}

export function ZoomablePicture({ imageRef, alt = '', maxHeight }: Props) {
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={`Ampliar imagen: ${alt}`} onPress={() => setEnlarged(true)}>
        <Picture imageRef={imageRef} maxHeight={maxHeight} />
        <View style={styles.hint}>
          <Icon name="expand-outline" size={16} />
        </View>
      </Touchable>
      {enlarged && <Enlarged imageRef={imageRef} alt={alt} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  stage: { alignItems: 'center' },
  actions: { padding: spacing.xl },
  hint: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
});
