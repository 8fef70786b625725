import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import type { TypeStyle } from './tokens';

interface Props {
  tokens: Token[];
  variant: TypeStyle;
}

function Words({ tokens, variant }: Props): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === 'br') return '\n';
    if (!('tokens' in token) || !token.tokens)
      return 'text' in token ? token.text.replaceAll('\n', ' ') : token.raw;
    if (token.type === 'link' && token.href.startsWith('https://'))
      return <WebLink key={index} link={token} variant={variant} />;
    const face = token.type === 'em' ? 'quote' : variant;
    return (
      <Run key={index} variant={face} bold={token.type === 'strong'}>
        <Words tokens={token.tokens} variant={face} />
      </Run>
    );
  });
}

function Run({ bold, ...text }: { variant: TypeStyle; bold: boolean; children: ReactNode }): ReactNode {
  const { fontFamily } = useTheme().type('heading');
  return <Text {...text} style={bold && { fontFamily }} />;
}

function WebLink({ link, variant }: { link: Tokens.Link; variant: TypeStyle }): ReactNode {
  // In a browser `href` makes it a real link, which the keyboard can follow. Phones ignore it.
  const anchor = { href: link.href };
  return (
    <Text
      {...anchor}
      role="link"
      variant={variant}
      color="primary"
      style={{ textDecorationLine: 'underline' }}
      onPress={(event) => {
        event.preventDefault();
        void Linking.openURL(link.href);
      }}
    >
      <Words tokens={link.tokens} variant={variant} />
    </Text>
  );
}

function List({ list, variant }: { list: Tokens.List; variant: TypeStyle }): ReactNode {
  const minWidth = (list.ordered ? 20 : 12) * useTheme().textScale;
  return (
    <Stack role="list">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={{ flexDirection: 'row', gap: 8 }}>
          <Text
            aria-hidden={!list.ordered}
            variant={variant}
            color="primary"
            style={{ flexShrink: 0, minWidth }}
          >
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Stack style={{ flex: 1 }}>
            <Blocks tokens={item.tokens} variant={variant} />
          </Stack>
        </View>
      ))}
    </Stack>
  );
}

function Blocks({ tokens, variant }: Props): ReactNode {
  const { colors } = useTheme();
  return (tokens as MarkedToken[]).map((token, index) => {
    switch (token.type) {
      case 'space':
      case 'def':
        return null;
      case 'heading': {
        const [face, level] = token.depth > 2 ? (['name', 3] as const) : (['heading', 2] as const);
        return (
          <Text key={index} variant={face} level={level} style={{ marginTop: 16, marginBottom: -8 }}>
            <Words tokens={token.tokens} variant={face} />
          </Text>
        );
      }
      case 'list':
        return <List key={index} list={token} variant={variant} />;
      case 'blockquote':
        return (
          <Stack key={index} style={{ borderLeftWidth: 2, borderColor: colors.primary, paddingLeft: 20 }}>
            <Blocks tokens={token.tokens} variant="quote" />
          </Stack>
        );
      default:
        return (
          <Text key={index} variant={variant} selectable>
            <Words tokens={('tokens' in token && token.tokens) || [token]} variant={variant} />
          </Text>
        );
    }
  });
}

/** Headings, paragraphs, lists, quotations, emphasis and https links. Anything else, HTML included, is plain text. */
export function Markdown({ source }: { source: string }): ReactNode {
  const tokens = useMemo(() => Lexer.lex(source), [source]);
  return (
    <Stack gap={20}>
      <Blocks tokens={tokens} variant="reading" />
    </Stack>
  );
}
