import { reloadAppAsync } from 'expo';
import { Button, Headline, Screen } from '../../components/ui';

/** A browser gives its storage to one tab at a time. */
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Access Handle/;

const IN_ANOTHER_TAB = {
  icon: 'browsers-outline',
  title: 'Pista B está abierta en otra pestaña',
  message: 'Ciérrala para seguir aquí.',
} as const;

const UNREADABLE = {
  icon: 'save-outline',
  title: 'No pudimos abrir tus datos',
  message: 'Revisa que quede espacio en el teléfono. No hemos borrado nada.',
} as const;

export const StartFailedScreen = ({ error }: { error: unknown }) => (
  <Screen footer={<Button label="Reintentar" onPress={() => void reloadAppAsync()} />}>
    <Headline
      fill
      tone="warning"
      {...(HELD_BY_ANOTHER_TAB.test(String(error)) ? IN_ANOTHER_TAB : UNREADABLE)}
    />
  </Screen>
);
