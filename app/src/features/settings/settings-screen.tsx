import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { usePreference } from '../../data/app-services';
import { Row } from '../../ui/card';
import { Choice, optionsOf } from '../../ui/choice';
import { IconBadge } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import type { ThemeChoice } from '../../ui/theme';
import { SignOut } from './sign-out';

const THEMES: Record<ThemeChoice, string> = { system: 'Automatic', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
  const [theme, setTheme] = usePreference<ThemeChoice>('theme', 'system');
  return (
    <Screen title="Settings">
      <Row
        title="People you remember"
        hint="Names and dates"
        leading={<IconBadge glyph={Heart} tone="memory" />}
        to={{ screen: 'People' }}
      />
      <Choice chips label="Light or dark" options={optionsOf(THEMES)} value={theme} onChange={setTheme} />
      <SignOut />
    </Screen>
  );
}
