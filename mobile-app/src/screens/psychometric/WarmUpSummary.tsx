import { PSYCHO_TEST_NAMES } from '@pista-b/core/psychometric';
import type { PsychoTest } from '@pista-b/core/records';
import { AppBar, Button, Headline, Screen } from '../../components/ui';
import { StartFooter } from './StartFooter';
import { TEST_CONTENT } from './test-content';

interface Props {
  test: PsychoTest;
  onRepeat: () => void;
  onStart: () => void;
}

export const WarmUpSummary = ({ test, onRepeat, onStart }: Props) => (
  <Screen
    header={<AppBar closes title={PSYCHO_TEST_NAMES[test]} />}
    footer={<StartFooter test={test} label="Comenzar test" onStart={onStart} />}
  >
    <Headline
      fill
      icon={TEST_CONTENT[test].icon}
      title="Ahora sí cuenta"
      message={TEST_CONTENT[test].goal}
    >
      <Button kind="quiet" label="Repetir calentamiento" onPress={onRepeat} />
    </Headline>
  </Screen>
);
