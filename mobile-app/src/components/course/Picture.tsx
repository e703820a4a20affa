import { Image } from 'expo-image';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useCourse } from '../../stores/context';
import { radius } from '../../theme';

interface Props {
  imageRef: string;
  /** Leave it out where a label beside the picture says the same. */
  alt?: string;
  /** It takes its parent's width, up to this height. */
  maxHeight: number;
}

function aspectOf(svg: string) {
  const [, width, height] = /viewBox="\S+ \S+ (\S+) ([^"]+)"/.exec(svg) ?? [];
  return Number(width) / Number(height) || 1;
}

/** `btoa` takes only Latin-1, so other characters go as XML entities. */
const dataUriOf = (svg: string) =>
  `data:image/svg+xml;base64,${btoa(svg.replace(/[^ -~]/gu, (char) => `&#${char.codePointAt(0)};`))}`;

export const Picture = memo(function Picture({ imageRef, alt, maxHeight }: Props) {
  const svg = useCourse().pictures[imageRef];
  if (!svg) return null;
  const aspectRatio = aspectOf(svg);
  const described = alt ? ({ accessible: true, role: 'img', 'aria-label': alt } as const) : {};
  return (
    <View
      {...described}
      style={[
        styles.frame,
        aspectRatio > 1 && styles.scene,
        { aspectRatio, maxWidth: maxHeight * aspectRatio },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* expo-image hands SVG to Apple's decoder, which does not centre text. */}
        {Platform.OS === 'ios' ? (
          <SvgXml xml={svg} width="100%" height="100%" />
        ) : (
          <Image source={dataUriOf(svg)} contentFit="contain" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  scene: { overflow: 'hidden', borderRadius: radius.control },
});
