import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlainError } from '../../data/api';
import { useAppLockSetting } from '../../data/app-lock';
import { usePreference } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Choice, optionsOf } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import type { ThemeChoice } from '../../ui/theme';
import { Group, SwitchLine } from './group';
import { useSaveProfile } from './save-profile';

const THEMES: Record<ThemeChoice, string> = { system: 'Automatic', light: 'Light', dark: 'Dark' };

export function ThisApp(): ReactNode {
  const { lock } = useDevice();
  const { adult, aiEnabled } = useProfile();
  const [theme, setTheme] = usePreference<ThemeChoice>('theme', 'system');
  const [locking, setLocking] = useAppLockSetting();
  const save = useAction(useSaveProfile());

  const changeLock = useAction(async (on: boolean) => {
    const available = await lock?.isAvailable();
    if (on && !available) throw new PlainError("Please set a passcode in your phone's own settings first.");
    if (!available || (await lock?.unlock())) setLocking(on);
  });

  return (
    <Stack>
      <Group title="This app">
        {adult && (
          <SwitchLine
            icon={MessageCircle}
            title="AI features"
            hint={aiEnabled ? 'Chat, guided sessions and drafts' : 'Off. Nothing you write goes to the AI.'}
            on={aiEnabled}
            onChange={(on) => save.run({ aiEnabled: on })}
          />
        )}
        {lock && (
          <SwitchLine
            icon={LockKeyhole}
            title="Lock the app"
            hint="Ask for your face, fingerprint or passcode"
            on={locking}
            onChange={changeLock.run}
          />
        )}
        <View style={{ padding: 12, paddingBottom: 16 }}>
          <Choice chips label="Light or dark" options={optionsOf(THEMES)} value={theme} onChange={setTheme} />
        </View>
      </Group>
      <Notice tone="danger" text={save.error ?? changeLock.error} />
    </Stack>
  );
}
