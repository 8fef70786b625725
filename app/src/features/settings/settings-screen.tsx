import { formatTime } from '@grief/shared/dates';
import Bell from 'lucide-react-native/icons/bell';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lamp from 'lucide-react-native/icons/lamp';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Leaf from 'lucide-react-native/icons/leaf';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/user-data';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsWide } from '../../ui/theme';
import { Group, LinkLine } from './group';
import { SignOut } from './sign-out';
import { ThisApp } from './this-app';

export function SettingsScreen(): ReactNode {
  const { email, reminderTime, premium } = useProfile();
  const wide = useIsWide();
  const half = wide && { flex: 1 };
  return (
    <Screen wide={wide} title="Settings" intro={email ? `Signed in as ${email}` : 'Signed in with Apple'}>
      <Stack gap={24} style={wide && { flexDirection: 'row' }}>
        <Stack gap={24} style={half}>
          <Group title="You and yours">
            <LinkLine
              icon={UserRound}
              title="About you"
              hint="Your name, focus and country"
              to={{ screen: 'Profile' }}
            />
            <LinkLine
              icon={Heart}
              tone="memory"
              title="People you remember"
              hint="Names and dates"
              to={{ screen: 'People' }}
            />
            <LinkLine
              icon={CalendarHeart}
              tone="memory"
              title="Hard dates"
              hint="Birthdays and anniversaries"
              to={{ screen: 'HardDates' }}
            />
            <LinkLine
              icon={Leaf}
              title="Care plan"
              hint="A few small things each week"
              to={{ screen: 'CarePlan' }}
            />
            <LinkLine
              icon={Bell}
              title="Daily reminder"
              hint={reminderTime ? `At ${formatTime(reminderTime)}` : 'Off'}
              to={{ screen: 'Reminder' }}
            />
          </Group>
          <ThisApp />
        </Stack>
        <Stack gap={24} style={half}>
          <Group title="Your account">
            <LinkLine
              icon={Lamp}
              title="Premium"
              hint={premium ? 'On' : 'What it adds, and restoring it'}
              to={{ screen: 'Paywall' }}
            />
            <LinkLine
              icon={KeyRound}
              title="Signing in"
              hint="Email, passkeys and devices"
              to={{ screen: 'SigningIn' }}
            />
            <LinkLine
              icon={Download}
              title="Download your data"
              hint="Export a copy of everything"
              to={{ screen: 'Export' }}
            />
            <LinkLine
              icon={UserRoundX}
              tone="danger"
              title="Delete your account"
              hint="See first what would be lost"
              to={{ screen: 'DeleteAccount' }}
            />
          </Group>
          <Group title="Privacy and safety">
            <LinkLine
              icon={ShieldCheck}
              title="Your privacy"
              hint="What is kept, and who sees it"
              to={{ screen: 'Privacy' }}
            />
            <LinkLine
              icon={LifeBuoy}
              tone="help"
              title="If you may be in danger"
              hint="How the app responds"
              to={{ screen: 'CrisisProtocol' }}
            />
          </Group>
          <SignOut />
        </Stack>
      </Stack>
    </Screen>
  );
}
