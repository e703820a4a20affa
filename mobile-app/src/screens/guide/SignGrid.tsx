import { SIGN_FAMILIES, signSearch, type Sign, type SignFamily } from '@pista-b/core/course';
import { counted, plain } from '@pista-b/core/text';
import { useDeferredValue, useMemo, useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions } from 'react-native';
import { bodyStyle, Column, Headline, SearchField, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { sizes, spacing } from '../../theme';
import { FamilyFilter } from './FamilyFilter';
import { SIGN_FAMILY_LABELS } from './sign-families';
import { SignGridRow } from './SignGridRow';

/** Fits the longest word in a sign's name, "Estacionamiento", at a font scale of 1. */
const MIN_COLUMN_WIDTH = 136;

interface SignGroup {
  name: string;
  description?: string;
  signs: Sign[];
}

const groupByFamily = (signs: Sign[], families: readonly SignFamily[]): SignGroup[] =>
  families.map((family) => ({
    ...SIGN_FAMILY_LABELS[family],
    signs: signs.filter((sign) => sign.family === family),
  }));

/** Search results stay in one group, to keep their ranking across families. */
const groupSearchResults = (signs: Sign[]): SignGroup[] =>
  signs.length > 0 ? [{ name: counted(signs.length, 'señal', 'señales'), signs }] : [];

const splitIntoRows = (signs: Sign[], columnCount: number) =>
  Array.from({ length: Math.ceil(signs.length / columnCount) }, (_, rowIndex) =>
    signs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, sizes.column) - 2 * spacing.xl;
  return Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
}

export function SignGrid() {
  const { signs } = useCourse();
  const searchSigns = useMemo(() => signSearch(signs), [signs]);
  const columnCount = useColumnCount();
  const [selectedFamily, setSelectedFamily] = useState<SignFamily | null>(null);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(plain(searchText));
  const groups =
    query === ''
      ? groupByFamily(signs, selectedFamily ? [selectedFamily] : SIGN_FAMILIES)
      : groupSearchResults(searchSigns(query));
  return (
    <SectionList
      contentContainerStyle={[bodyStyle, styles.content]}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      windowSize={7}
      sections={groups.map((group) => ({
        ...group,
        data: splitIntoRows(group.signs, columnCount),
      }))}
      ListHeaderComponent={
        <Column>
          <SearchField
            label="Buscar por nombre o código"
            value={searchText}
            onChange={setSearchText}
          />
          {query === '' && <FamilyFilter value={selectedFamily} onChange={setSelectedFamily} />}
        </Column>
      }
      renderSectionHeader={({ section: { name, description } }) => (
        <Column gap="xs" style={styles.sectionHeader}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          {description !== undefined && (
            <Text variant="small" tone="neutral">
              {description}
            </Text>
          )}
        </Column>
      )}
      renderItem={({ item }) => <SignGridRow signs={item} columnCount={columnCount} />}
      ListEmptyComponent={
        <Headline
          fill
          icon="search-outline"
          tone="neutral"
          title="Ninguna señal coincide"
          message="Prueba con otra palabra, como «curva», o con un código, como «RPI-2»."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
