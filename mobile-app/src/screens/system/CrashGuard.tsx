import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { Button, Headline, Screen } from '../../components/ui';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label="Reintentar" onPress={onRetry} />
          {navigation.canGoBack() && (
            <Button kind="quiet" label="Volver" onPress={() => navigation.goBack()} />
          )}
        </>
      }
    >
      <Headline
        fill
        icon="construct-outline"
        tone="warning"
        title="Esta pantalla tuvo un problema"
        message="Tu avance está guardado."
      />
    </Screen>
  );
}

class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`: a crash takes down one screen, and offers a way back. */
export const guarded = ({ children }: { children: ReactNode }) => (
  <CrashGuard>{children}</CrashGuard>
);
