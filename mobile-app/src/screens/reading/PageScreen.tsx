import { AppBar, Button, Screen } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { PageText } from './PageText';

/** One page, looked up from a question or a search. It leaves the reader's place alone. */
export function PageScreen({ navigation, route }: ScreenProps<'Page'>) {
  const { chapterId, page: number } = route.params;
  const page = found(useCourse().chapter(chapterId)?.reading[number - 1]);
  return (
    <Screen
      header={<AppBar title={`Capítulo ${chapterId} · pág. ${number}`} />}
      footer={<Button kind="secondary" label="Listo" onPress={() => navigation.goBack()} />}
    >
      <PageText page={page} />
    </Screen>
  );
}
