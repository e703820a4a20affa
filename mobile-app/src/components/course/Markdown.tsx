import { Lexer, type MarkedToken, type Tokens } from 'marked';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { Column, Row, Text } from '../ui';
import { builtIn, inline } from './MarkdownInline';
import { MarkdownTable } from './MarkdownTable';
import { ZoomablePicture } from './ZoomablePicture';

const FIGURE_HEIGHT = 280;
const SIGN_HEIGHT = 140;

interface Sized {
  variant: 'reading' | 'body';
}

const List = ({ list, variant }: Sized & { list: Tokens.List }) => (
  <Column gap="sm" role="list">
    {list.items.map((item, index) => (
      <Row key={index} gap="sm" top role="listitem">
        <Text variant={variant} tone="primary" style={styles.marker}>
          {list.ordered ? `${Number(list.start) + index}.` : '•'}
        </Text>
        <Text variant={variant} fill>
          {inline(item.tokens)}
        </Text>
      </Row>
    ))}
  </Column>
);

function Block({ token, variant }: Sized & { token: MarkedToken }) {
  switch (token.type) {
    case 'heading':
      return (
        <Text variant="heading" role="heading">
          {inline(token.tokens)}
        </Text>
      );
    case 'list':
      return <List list={token} variant={variant} />;
    case 'table':
      return <MarkdownTable table={token} />;
    case 'blockquote':
      return (
        <View style={styles.callout}>
          <Text>{inline(token.tokens)}</Text>
        </View>
      );
    case 'paragraph': {
      const [first] = builtIn(token.tokens);
      if (first?.type !== 'image') return <Text variant={variant}>{inline(token.tokens)}</Text>;
      const maxHeight = first.href.startsWith('sign-') ? SIGN_HEIGHT : FIGURE_HEIGHT;
      return <ZoomablePicture imageRef={first.href} alt={first.text} maxHeight={maxHeight} />;
    }
    default:
      return null;
  }
}

/** Draws the subset of Markdown that the content checker lets through. */
export const Markdown = memo(function Markdown({
  source,
  variant = 'reading',
}: Partial<Sized> & { source: string }) {
  return (
    <Column gap="base">
      {builtIn(Lexer.lex(source)).map((token, index) => (
        <Block key={index} token={token} variant={variant} />
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  marker: { minWidth: spacing.md, fontWeight: '700' },
  callout: {
    padding: spacing.base,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
  },
});
