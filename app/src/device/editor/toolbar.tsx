import type { ReactNode } from 'react';
import { Inline } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';

const TOOLS = ['Bold', 'Italic', 'Heading', 'List', 'Undo'] as const;

/** A tool with `active` is a switch. */
type Tools = Record<(typeof TOOLS)[number], { run: () => unknown; active?: boolean }>;

export function Toolbar({ tools }: { tools: Tools }): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline
      role="group"
      aria-label="Formatting"
      gap={0}
      style={{ padding: 4, borderBottomWidth: 1, borderColor: colors.line }}
    >
      {TOOLS.map((name) => {
        const { run, active } = tools[name];
        return (
          <Tappable
            key={name}
            role={active === undefined ? 'button' : 'checkbox'}
            aria-checked={active}
            onPress={run}
            style={[
              { flexGrow: 1, minWidth: TARGET.least, minHeight: TARGET.least, paddingHorizontal: 4 },
              { alignItems: 'center', justifyContent: 'center' },
              { borderRadius: 8, borderWidth: 1, borderColor: 'transparent' },
              active && { backgroundColor: colors.primarySoft, borderColor: colors.primary },
            ]}
          >
            <Text variant="small" color="primary">
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
}
