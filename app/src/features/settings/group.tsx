import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Destination } from '../../routes';
import { Card } from '../../ui/card';
import { Icon, IconBadge, type Glyph } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, type Tone } from '../../ui/tokens';

const LINE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 16,
  padding: 12,
  borderRadius: RADIUS.card - 4,
};

/** Related settings on one card. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Card style={{ padding: 4, gap: 0 }}>
        {Children.toArray(children).map((child, index) => (
          <View key={index}>
            {index > 0 && <View style={{ height: 1, marginHorizontal: 12, backgroundColor: colors.line }} />}
            {child}
          </View>
        ))}
      </Card>
    </Section>
  );
}

interface Words {
  icon: Glyph;
  tone?: Tone;
  title: string;
  hint: string;
}

/** Very large text takes the room that icons would have. */
function useRoomy(): boolean {
  return useTheme().textScale < 1.5;
}

function Described({ icon, tone, title, hint }: Words): ReactNode {
  return (
    <>
      {useRoomy() && <IconBadge glyph={icon} tone={tone} />}
      <View style={{ flexGrow: 1, flexShrink: 1, maxWidth: '100%' }}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textSoft">
          {hint}
        </Text>
      </View>
    </>
  );
}

export function LinkLine({ to, ...words }: Words & { to: Destination }): ReactNode {
  return (
    <Tappable to={to} style={LINE}>
      <Described {...words} />
      {useRoomy() && <Icon glyph={ChevronRight} color="textSoft" />}
    </Tappable>
  );
}

/** The whole line is the switch, so it is as easy to press as its neighbours. */
export function SwitchLine({
  on,
  onChange,
  ...words
}: Words & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  const ink = on ? colors.primary : colors.outline;
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[LINE, !useRoomy() && { flexDirection: 'column', alignItems: 'flex-start' }]}
    >
      <Described {...words} />
      <View
        style={[
          { width: 52, padding: 3, borderRadius: RADIUS.round, borderWidth: 1, borderColor: ink },
          on && { alignItems: 'flex-end', backgroundColor: ink },
        ]}
      >
        <View
          style={[
            {
              width: 24,
              height: 24,
              borderRadius: RADIUS.round,
              alignItems: 'center',
              justifyContent: 'center',
            },
            { backgroundColor: on ? colors.onPrimary : ink },
          ]}
        >
          {on && <Icon glyph={Check} size={16} />}
        </View>
      </View>
    </Tappable>
  );
}
