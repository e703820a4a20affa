import { courseSearch, type CoursePage, type Sign } from '@pista-b/core/course';
import { plain } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConceptRow } from '../../components/course/ConceptRow';
import { Picture } from '../../components/course/Picture';
import {
  AppBar,
  Button,
  Headline,
  ListCard,
  ListRow,
  Screen,
  SearchField,
  Section,
} from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useCourse } from '../../stores/context';
import { sizes, spacing } from '../../theme';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

function PageRow({ page }: { page: CoursePage }) {
  const navigation = useNavigation();
  const { chapterId, number } = page;
  const access = useLock()({ kind: 'chapter', chapter: page.topic.chapter }, () =>
    navigation.navigate('Page', { chapterId, page: number }),
  );
  return (
    <ListRow title={page.title} subtitle={`Capítulo ${chapterId} · pág. ${number}`} {...access} />
  );
}

function SignRow({ sign }: { sign: Sign }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View style={styles.sign}>
          <Picture imageRef={sign.imageRef} maxHeight={sizes.target} />
        </View>
      }
      title={sign.name}
      subtitle={sign.code}
      onPress={() => navigation.navigate('Sign', { code: sign.code })}
    />
  );
}

function Matches({ title, children }: { title: string; children: ReactNode[] }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (children.length === 0) return null;
  return (
    <Section title={`${title} (${children.length})`}>
      <ListCard>
        {children.slice(0, shown)}
        {children.length > shown && (
          <Button
            kind="quiet"
            label={`Ver más ${title.toLowerCase()}`}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function Results({ pages, concepts, signs }: ReturnType<ReturnType<typeof courseSearch>>) {
  if (pages.length + concepts.length + signs.length === 0) {
    return (
      <Headline
        icon="search-outline"
        tone="neutral"
        title="Sin resultados"
        message="Prueba con otra palabra, o con menos."
      />
    );
  }
  return (
    <>
      <Matches title="Conceptos">
        {concepts.map((concept) => (
          <ConceptRow key={concept.id} concept={concept} subtitle={concept.topic.title} />
        ))}
      </Matches>
      <Matches title="Páginas">
        {pages.map((page) => (
          <PageRow key={`${page.chapterId}.${page.number}`} page={page} />
        ))}
      </Matches>
      <Matches title="Señales">
        {signs.map((sign) => (
          <SignRow key={sign.code} sign={sign} />
        ))}
      </Matches>
    </>
  );
}

export function SearchScreen() {
  const course = useCourse();
  const search = useMemo(() => courseSearch(course), [course]);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(plain(typed));
  const results = useMemo(() => query !== '' && <Results {...search(query)} />, [search, query]);
  return (
    <Screen
      header={
        <AppBar>
          <View style={styles.field}>
            <SearchField label="Buscar en el curso" value={typed} onChange={setTyped} autoFocus />
          </View>
        </AppBar>
      }
    >
      {results || (
        <Headline
          icon="search-outline"
          title="Páginas, conceptos y señales"
          message="Prueba con «rotonda», «alcohol» o «ceda el paso»."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: spacing.md },
  sign: { width: sizes.target },
});
