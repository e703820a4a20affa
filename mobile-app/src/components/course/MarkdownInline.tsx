import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** With no extensions installed, marked gives only its own kinds of token. */
export const builtIn = (tokens: Token[] = []) => tokens as MarkedToken[];

/** Runs of text, to go inside a Text whose size and colour they take. */
export function inline(tokens: Token[] | undefined): ReactNode[] {
  return builtIn(tokens).map((token, index) => {
    if (token.type === 'strong' || token.type === 'em') {
      return (
        <Text key={index} style={styles[token.type]}>
          {inline(token.tokens)}
        </Text>
      );
    }
    if ('tokens' in token && token.tokens) return inline(token.tokens);
    return 'text' in token ? token.text.replaceAll('\n', ' ') : '\n';
  });
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
});
