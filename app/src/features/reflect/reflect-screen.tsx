import { REFLECT_CATEGORIES } from '@grief/shared/prompts';
import type { ReactNode } from 'react';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Grid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CATEGORIES } from './categories';

export function ReflectScreen(): ReactNode {
  return (
    <Screen
      wide
      title="Reflect"
      intro="Questions for when a blank page is too much. Your answers go in your journal."
    >
      <Grid least={400} columns={[2]}>
        {CATEGORIES.map(({ id, hint, icon }) => (
          <Row
            key={id}
            title={REFLECT_CATEGORIES[id]}
            hint={hint}
            leading={<IconBadge glyph={icon} />}
            to={{ screen: 'ReflectCategory', params: { category: id } }}
          />
        ))}
      </Grid>
    </Screen>
  );
}
