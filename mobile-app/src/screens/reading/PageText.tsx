import type { CoursePage } from '@pista-b/core/course';
import { Markdown } from '../../components/course/Markdown';
import { Column, Text } from '../../components/ui';

export const PageText = ({ page }: { page: CoursePage }) => (
  <>
    <Column gap="xs">
      <Text variant="label" tone="primary">
        {page.topic.title}
      </Text>
      <Text variant="title" role="heading">
        {page.title}
      </Text>
    </Column>
    <Markdown source={page.body} />
  </>
);
