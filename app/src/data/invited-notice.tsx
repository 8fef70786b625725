import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { Notice } from '../ui/notice';
import { usePreference } from './app-services';
import { WAITING_LINK } from './preferences';

/** For someone who opened an invitation while signed out. It names nobody: a code is looked up only after sign-in. */
export function InvitedNotice(): ReactNode {
  const [link] = usePreference(WAITING_LINK, '');
  return (
    <Notice
      tone="memory"
      icon={MailOpen}
      text={
        /^\/?join\b/.test(link) &&
        'You have been invited to a family space. Sign in below, even if you are new, and your invitation will be waiting.'
      }
    />
  );
}
