import type { Focus } from '@grief/shared/contract/profile';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Headphones from 'lucide-react-native/icons/headphones';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { Destination } from '../../routes';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

export interface Tool {
  name: string;
  hint: string;
  icon: Glyph;
  to: Destination;
}

interface ToolGroup {
  title: string;
  tone: Tone;
  tools: Tool[];
}

const RIGHT_NOW: ToolGroup = {
  title: 'For right now',
  tone: 'primary',
  tools: [
    { name: 'Breathe', hint: '1, 3 or 5 minutes', icon: Wind, to: { screen: 'Breathing' } },
    { name: 'Listen', hint: 'Calming audio', icon: Headphones, to: { screen: 'AudioLibrary' } },
    { name: 'Talk it through', hint: 'Chat with an AI', icon: MessageCircle, to: { screen: 'Chats' } },
    {
      name: 'Guided sessions',
      hint: 'With an AI, in steps',
      icon: Footprints,
      to: { screen: 'GuidedSessions' },
    },
  ],
};

const WRITE_AND_READ: ToolGroup = {
  title: 'Write and read',
  tone: 'primary',
  tools: [
    { name: 'Journal', hint: 'Write freely', icon: NotebookPen, to: { screen: 'Journal' } },
    { name: 'Reflect', hint: 'Answer a question', icon: Sprout, to: { screen: 'Reflect' } },
    { name: 'Grief thoughts', hint: 'Short essays', icon: BookOpen, to: { screen: 'Thoughts' } },
    { name: 'Guides', hint: 'What to expect', icon: Compass, to: { screen: 'Guides' } },
  ],
};

function remember(name: string | undefined): ToolGroup {
  return {
    title: 'Remember',
    tone: 'memory',
    tools: [
      { name: 'Letters', hint: `Write to ${name || 'them'}`, icon: Mail, to: { screen: 'Letters' } },
      { name: 'Memory board', hint: 'Photos and stories', icon: Images, to: { screen: 'MemoryBoard' } },
      { name: 'Memorial page', hint: 'A page to share', icon: BookHeart, to: { screen: 'Memorial' } },
      { name: 'Obituary and eulogy', hint: 'Help with words', icon: PenLine, to: { screen: 'Tributes' } },
    ],
  };
}

export const PRACTICAL: ToolGroup = {
  title: 'Practical matters',
  tone: 'primary',
  tools: [
    { name: 'Funeral plan', hint: 'Tasks and dates', icon: CalendarDays, to: { screen: 'Funeral' } },
    { name: 'Funeral homes', hint: 'Find one nearby', icon: MapPin, to: { screen: 'Finder' } },
    { name: 'Document vault', hint: 'Important papers', icon: FolderLock, to: { screen: 'Vault' } },
    { name: 'Family', hint: 'Invite someone', icon: Users, to: { screen: 'Family' } },
  ],
};

/** The order follows what the user chose, and never changes by itself. */
export function toolGroups(focus: Focus[], personName: string | undefined): ToolGroup[] {
  const others = [RIGHT_NOW, WRITE_AND_READ, remember(personName)];
  const onlyPractical = focus.length === 1 && focus[0] === 'practical';
  return onlyPractical ? [PRACTICAL, ...others] : [...others, PRACTICAL];
}
