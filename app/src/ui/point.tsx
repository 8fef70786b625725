import type { ReactNode } from 'react';
import { IconBadge, type Glyph } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';

/** One item of a short list that explains something. */
export function Point({
  icon,
  tone,
  title,
  text,
}: {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text: string;
}): ReactNode {
  return (
    <Inline gap={16} style={{ alignItems: 'flex-start' }}>
      <IconBadge glyph={icon} tone={tone} />
      <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textSoft">
          {text}
        </Text>
      </Stack>
    </Inline>
  );
}
