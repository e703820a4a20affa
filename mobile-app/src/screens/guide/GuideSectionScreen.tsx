import { Markdown } from '../../components/course/Markdown';
import { AppBar, Column, ListCard, ListRow, Screen, Text } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';

export function GuideSectionScreen({ navigation, route }: ScreenProps<'GuideSection'>) {
  const { index } = route.params;
  const { guide } = useCourse();
  const { id, title, body } = found(guide[index]);
  const nextSection = guide[index + 1];
  return (
    <Screen key={id} header={<AppBar title="Conducir en Chile" />}>
      <Column gap="xs">
        <Text variant="label" tone="primary">{`${index + 1} de ${guide.length}`}</Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Column>
      <Markdown source={body} />
      {nextSection && (
        <ListCard>
          <ListRow
            title="Siguiente"
            subtitle={nextSection.title}
            onPress={() => navigation.setParams({ index: index + 1 })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
