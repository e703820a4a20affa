import { useNavigation } from '@react-navigation/native';
import { AppBar, Button, Headline, Screen } from '../../components/ui';

/** Stands in for a driving screen that the account reached without Premium. */
export function LockedActivity({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<AppBar title={title} />}
      footer={<Button label="Conocer Premium" onPress={() => navigation.navigate('Paywall')} />}
    >
      <Headline
        fill
        icon="lock-closed-outline"
        title="Requiere Premium"
        message="Premium incluye todas las rutas y el examen práctico."
      />
    </Screen>
  );
}
