import { useNavigation } from '@react-navigation/native';
import unescape from 'lodash/unescape';
import { StyleSheet, Text as NativeText } from 'react-native';

import { useServices } from '../../data/AppProvider';
import { useAction } from '../../hooks/useAction';
import { typesetText } from '../../i18n/formatArticle';
import { typography, useTheme } from '../../theme';

const ARTICLE_SCHEME = 'article:';
const SUPPORTED_LINK_PATTERN = /^(article|https|mailto):/;

function Link({ href, children }) {
  const navigation = useNavigation();
  const { links } = useServices();
  const { colors } = useTheme();
  const [openLink] = useAction(() =>
    href.startsWith(ARTICLE_SCHEME)
      ? navigation.push('Article', {
          articleId: href.slice(ARTICLE_SCHEME.length),
        })
      : links.openUrl(href),
  );

  return (
    <NativeText
      role="link"
      onPress={openLink}
      style={[styles.underline, { color: colors.accentText }]}
    >
      {children}
    </NativeText>
  );
}

function getLeafText({ type, text }) {
  if (type === 'br') {
    return '\n';
  }
  return type === 'text'
    ? typesetText(unescape(text).replace(/\n/g, ' '))
    : text;
}

function InlineToken({ token }) {
  if (!token.tokens) {
    return getLeafText(token);
  }
  const children = <InlineTokens tokens={token.tokens} />;
  if (token.type === 'link' && SUPPORTED_LINK_PATTERN.test(token.href)) {
    return <Link href={token.href}>{children}</Link>;
  }
  return <NativeText style={styles[token.type]}>{children}</NativeText>;
}

/** Renders marked's inline tokens inside a Text, whose size and color they inherit. */
export function InlineTokens({ tokens }) {
  return tokens.map((token, index) => (
    <InlineToken key={index} token={token} />
  ));
}

const styles = StyleSheet.create({
  strong: { fontFamily: typography.bodyStrong.fontFamily },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  underline: { textDecorationLine: 'underline' },
});
