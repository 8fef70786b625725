import type { Article } from '@grief/shared/contract/articles';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Markdown } from '../../ui/markdown';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RELATED_TOOLS } from './related-tools';
import { readingTime, shelfOf, SHELVES } from './shelves';
import { useLibrary } from './use-library';

function Rule(): ReactNode {
  return <View style={{ width: 48, height: 2, backgroundColor: useTheme().colors.primary }} />;
}

function WaysOn({ tool, next }: { tool: Article['tool']; next: Article | undefined }): ReactNode {
  const navigation = useNavigation();
  return (
    <Stack>
      <Text variant="label" color="textSoft" level={2}>
        If it would help
      </Text>
      <Row tone={tool === 'help' ? 'help' : 'primary'} {...RELATED_TOOLS[tool]} />
      {next && (
        <Row
          eyebrow={readingTime(next)}
          title={next.title}
          titleVariant="name"
          hint={next.summary}
          // A link would reuse this screen, scrolled to its foot, and Back would skip this article.
          onPress={() => navigation.dispatch(StackActions.push('Article', { id: next.id }))}
        />
      )}
    </Stack>
  );
}

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const library = useLibrary();
  const find = (id: string): Article | undefined => library.data?.articles.find((each) => each.id === id);
  const article = find(route.params.id);

  if (!article) {
    return (
      <Screen title={library.data ? 'This article is not available' : 'Reading'}>
        <Loaded from={library}>
          {() => <Button kind="main" label="See all the guides" to={{ screen: 'Guides' }} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen eyebrow={`${SHELVES[shelfOf(article)]} · ${readingTime(article)}`} title={article.title}>
      <Text variant="quote" color="textSoft" style={{ marginTop: -12 }}>
        {article.summary}
      </Text>
      <Rule />
      <Markdown source={article.body} />
      <Rule />
      <WaysOn tool={article.tool} next={find(article.next)} />
      <Text variant="small" color="textSoft">
        Written with AI for this app. It is general information, not medical or legal advice.
      </Text>
    </Screen>
  );
}
