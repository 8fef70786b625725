import type { ReactNode } from 'react';
import { useCardStyle } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { TARGET, type Tone } from '../../ui/tokens';
import type { Tool } from './tools';

export function Tile({ tool: { name, hint, icon, to }, tone }: { tool: Tool; tone: Tone }): ReactNode {
  return (
    <Tappable
      to={to}
      style={[useCardStyle(), { flexGrow: 1, minHeight: TARGET.tile, padding: 16, paddingRight: 8, gap: 12 }]}
    >
      <IconBadge glyph={icon} tone={tone} />
      <Stack gap={0}>
        <Text variant="label" color={tone}>
          {name}
        </Text>
        <Text variant="small" color="textSoft">
          {hint}
        </Text>
      </Stack>
    </Tappable>
  );
}
