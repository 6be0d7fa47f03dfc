import { lexer } from 'marked';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../List';
import { Text } from '../Text';
import { Callout } from './Callout';
import { InlineTokens } from './InlineTokens';
import { MarkdownListItem } from './MarkdownListItem';
import { MarkdownTable } from './MarkdownTable';

function List({ token: { ordered, start, items } }) {
  const Container = ordered ? Card : View;

  return (
    <Container role="list" style={ordered ? styles.steps : styles.bullets}>
      {items.map((item, index) => (
        <MarkdownListItem key={index} number={ordered ? start + index : null}>
          <Blocks tokens={item.tokens} />
        </MarkdownListItem>
      ))}
    </Container>
  );
}

function Block({ token }) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return (
        <Text role="heading" variant="numericSmall" style={styles.heading}>
          <InlineTokens tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <List token={token} />;
    case 'table':
      return <MarkdownTable header={token.header} rows={token.rows} />;
    case 'blockquote':
      return (
        <Callout>
          <Blocks tokens={token.tokens} />
        </Callout>
      );
    default:
      return (
        <Text variant="reading">
          {token.tokens ? (
            <InlineTokens tokens={token.tokens} />
          ) : (
            token.raw.trim()
          )}
        </Text>
      );
  }
}

function Blocks({ tokens }) {
  return tokens.map((token, index) => <Block key={index} token={token} />);
}

/** Renders Markdown with native components. Raw HTML stays text. */
export const Markdown = memo(function Markdown({ source }) {
  return (
    <View style={styles.document}>
      <Blocks tokens={lexer(source)} />
    </View>
  );
});

const styles = StyleSheet.create({
  document: { gap: spacing.medium },
  heading: { marginTop: spacing.gutter },
  steps: { gap: spacing.gutter },
  bullets: { gap: spacing.small },
});
