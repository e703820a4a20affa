import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, NumberTile, ScrollBody, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';

export function GuideSections() {
  const navigation = useNavigation();
  const { guide } = useCourse();
  return (
    <ScrollBody>
      <Text tone="neutral">Cómo sacar tu licencia Clase B.</Text>
      <ListCard>
        {guide.map(({ id, title }, index) => (
          <ListRow
            key={id}
            leading={<NumberTile number={index + 1} />}
            title={title}
            onPress={() => navigation.navigate('GuideSection', { index })}
          />
        ))}
      </ListCard>
    </ScrollBody>
  );
}
