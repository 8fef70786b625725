import type { Article } from '@grief/shared/contract/articles';
import { useState, type ReactNode } from 'react';
import { useCardStyle } from '../../ui/card';
import { Choice, optionsOf, type Option } from '../../ui/choice';
import { Grid, Section } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { readingTime, shelfOf, SHELVES, type Shelf } from './shelves';
import { useLibrary } from './use-library';

const SHORT_NAMES: Partial<Record<Shelf, string>> = {
  early: 'Early days',
  middle: 'Months on',
  later: 'Later',
  any: 'Any time',
};

function ArticleCard({ article }: { article: Article }): ReactNode {
  return (
    <Tappable
      to={{ screen: 'Article', params: { id: article.id } }}
      style={[useCardStyle(), { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 16, gap: 4 }]}
    >
      <Text variant="name">{article.title}</Text>
      <Text variant="small" color="textSoft" style={{ flexGrow: 1 }}>
        {article.summary}
      </Text>
      <Text variant="small" color="primary" style={{ marginTop: 4 }}>
        {readingTime(article)}
      </Text>
    </Tappable>
  );
}

function Shelves({ articles }: { articles: Article[] }): ReactNode {
  const [chosen, setChosen] = useState<Shelf | 'all'>('all');
  const on = (shelf: Shelf): Article[] => articles.filter((article) => shelfOf(article) === shelf);
  const shelves = optionsOf(SHELVES).filter(({ value }) => on(value).length > 0);
  const choices: Option<typeof chosen>[] = [
    { value: 'all', label: 'All' },
    ...shelves.map(({ value, label }) => ({ value, label: SHORT_NAMES[value] ?? label })),
  ];
  return (
    <>
      <Choice chips labelHidden label="Show" options={choices} value={chosen} onChange={setChosen} />
      {shelves
        .filter(({ value }) => chosen === 'all' || chosen === value)
        .map(({ value, label }) => (
          <Section key={value} title={label}>
            <Grid least={300} columns={[3, 2]}>
              {on(value).map((article) => (
                <ArticleCard key={article.id} article={article} />
              ))}
            </Grid>
          </Section>
        ))}
    </>
  );
}

function ListScreen({ kind, ...title }: { kind: Article['kind']; title: string; intro: string }): ReactNode {
  return (
    <Screen wide {...title}>
      <Loaded from={useLibrary()}>
        {({ articles }) => <Shelves articles={articles.filter((article) => article.kind === kind)} />}
      </Loaded>
    </Screen>
  );
}

export function ThoughtsScreen(): ReactNode {
  return (
    <ListScreen
      kind="thought"
      title="Grief thoughts"
      intro="Short essays on the parts of grief that people don't often mention."
    />
  );
}

export function GuidesScreen(): ReactNode {
  return (
    <ListScreen
      kind="guide"
      title="Guides"
      intro="What to expect and what may help. There is no timetable, so read whichever you need."
    />
  );
}
