import FolderLock from 'lucide-react-native/icons/folder-lock';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import useSWR from 'swr';
import { useApi } from '../../data/app-services';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Inline, Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Button } from '../../ui/button';

const HELD = [
  {
    icon: NotebookPen,
    title: 'What you write',
    kept: 'Your check-ins, journal, letters, drafts and plans, and the people you remember. These can say a lot about your health.',
    readers: 'You. They are not sealed as the vault is, so those who run the server could reach them.',
  },
  {
    icon: MessageCircle,
    title: 'Chats with the AI',
    kept: 'Your messages and its replies. The AI runs on our own server and is not trained on them. Messages are checked for signs of danger, only so that helplines can be shown. Nobody is alerted.',
    readers: 'The same as for your writing. They go to no AI company.',
  },
  {
    icon: FolderLock,
    title: 'Documents in the vault',
    kept: 'Each is locked on your device before it is sent. The server knows only its size, its date and who it is shared with.',
    readers:
      'You, and everyone in a family space you share it with, including people who join later. We cannot.',
  },
  {
    icon: Users,
    title: 'Family spaces',
    kept: 'Your name, and the memories, photos and plans you add. Photos lose their hidden details, such as where they were taken.',
    readers: 'The members of that space. Those who run the server could too.',
  },
  {
    icon: Globe,
    title: 'A memorial page',
    kept: 'Only what the family chooses to put on it, and any memories that visitors send. Search engines are asked not to list it.',
    readers:
      "Anyone with the link, for as long as it is published. A visitor's memory shows only once the owner approves it.",
  },
  {
    icon: Mail,
    title: 'Contact details',
    kept: 'Your email address, the name you gave, whether you are 18 or over, and the kinds of device you sign in on. The app never reads your contacts.',
    readers:
      'You, those who run the server, and the service that delivers our emails. Your family sees only your name.',
  },
  {
    icon: MapPin,
    title: 'Location',
    kept: 'Your country and time zone. If you look for funeral homes near you, your rough position is used for that search and is not kept.',
    readers:
      'Our server. If a map is shown, its provider sees your internet address and which area you are looking at.',
  },
  {
    icon: Receipt,
    title: 'Premium',
    kept: "The store's reference for your subscription, and when it ends. We never see your card.",
    readers: 'Our server, and Apple or Google.',
  },
];

export function PrivacyScreen(): ReactNode {
  const api = useApi();
  const { data: operator } = useSWR('operator', () => api.account.operator());
  return (
    <Screen
      title="Your privacy"
      intro="Nothing is sold. There are no adverts and no trackers. Your family sees only what you choose to share."
    >
      <Stack>
        {HELD.map(({ icon, title, kept, readers }) => (
          <Card key={title}>
            <Inline>
              <IconBadge glyph={icon} />
              <Text variant="name" level={2}>
                {title}
              </Text>
            </Inline>
            <Text color="textSoft">{kept}</Text>
            <Stack gap={0}>
              <Text variant="label">Who can see this</Text>
              <Text color="textSoft">{readers}</Text>
            </Stack>
          </Card>
        ))}
      </Stack>
      <Section title="It is yours">
        <Text>
          We keep these things because you agreed to it, and only until you delete them. In Settings you can
          turn the AI off, download a copy of everything, or take your agreement back by deleting your
          account. What you added to a funeral plan or a memorial page then stays with your family.
        </Text>
        <Text>
          A copy of your writing stays on your device, so that it works offline. Signing out on that device
          erases the copy.
        </Text>
        {operator && <Text selectable>With any question or complaint, write to {operator.email}.</Text>}
        <Button kind="quiet" label="What happens if you may be in danger" to={{ screen: 'CrisisProtocol' }} />
      </Section>
    </Screen>
  );
}
