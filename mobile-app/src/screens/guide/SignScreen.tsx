import { Picture } from '../../components/course/Picture';
import { AppBar, Card, Column, Screen, Section, Text } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { SIGN_FAMILY_LABELS } from './sign-families';

const PICTURE_HEIGHT = 240;

export function SignScreen({ route }: ScreenProps<'Sign'>) {
  const sign = found(useCourse().signs.find(({ code }) => code === route.params.code));
  const family = SIGN_FAMILY_LABELS[sign.family];
  return (
    <Screen header={<AppBar title={`Señal ${sign.code}`} />}>
      <Card>
        <Picture imageRef={sign.imageRef} alt={`Señal ${sign.name}`} maxHeight={PICTURE_HEIGHT} />
      </Card>
      <Column gap="sm">
        <Text variant="title" role="heading">
          {sign.name}
        </Text>
        <Text variant="reading">{sign.meaning}</Text>
      </Column>
      <Section title={`Señales ${family.name.toLowerCase()}`}>
        <Text tone="neutral">{family.description}</Text>
      </Section>
    </Screen>
  );
}
