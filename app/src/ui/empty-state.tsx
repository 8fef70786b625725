import type { ReactNode } from 'react';
import { Card } from './card';
import { IconBadge, type Glyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { COLUMN, type Tone } from './tokens';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** What this tool is for. */
  text: string;
  /** The create button, for someone who may create. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: Props): ReactNode {
  return (
    <Card style={{ paddingVertical: 24, gap: 16 }}>
      <IconBadge glyph={icon} tone={tone} size={56} />
      <Stack gap={8} style={{ maxWidth: COLUMN.reading }}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text color="textSoft">{text}</Text>
      </Stack>
      {children}
    </Card>
  );
}
