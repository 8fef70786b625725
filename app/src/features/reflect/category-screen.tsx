import { REFLECT_CATEGORIES } from '@grief/shared/prompts';
import type { ReactNode } from 'react';
import { reflectPrompts } from '../../data/prompts';
import { useRecords } from '../../data/records/hooks';
import type { ScreenProps } from '../../routes';
import { Row } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CATEGORIES } from './categories';
import { ReflectScreen } from './reflect-screen';

export function CategoryScreen({ route }: ScreenProps<'ReflectCategory'>): ReactNode {
  const entries = useRecords('journalEntry');
  const category = CATEGORIES.find(({ id }) => id === route.params.category)?.id;
  if (!category) return <ReflectScreen />;
  const answered = new Set(entries?.map(({ data }) => data.promptId));
  return (
    <Screen
      eyebrow="Reflect"
      title={REFLECT_CATEGORIES[category]}
      intro="Pass over any that don't fit. You can stop at any point."
    >
      <Stack>
        {reflectPrompts(category).map(({ id, text }) => (
          <Row
            key={id}
            title={text}
            titleVariant="excerpt"
            hint={answered.has(id) ? 'You have written about this in your journal.' : undefined}
            to={{ screen: 'JournalEntry', params: { promptId: id } }}
          />
        ))}
      </Stack>
    </Screen>
  );
}
