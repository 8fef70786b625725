import type { ReflectCategory } from '@grief/shared/prompts';
import Anchor from 'lucide-react-native/icons/anchor';
import Armchair from 'lucide-react-native/icons/armchair';
import Blend from 'lucide-react-native/icons/blend';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Image from 'lucide-react-native/icons/image';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../ui/icon';

export const CATEGORIES: { id: ReflectCategory; hint: string; icon: Glyph }[] = [
  { id: 'getting-through', hint: 'One hour at a time', icon: Anchor },
  { id: 'missing', hint: 'The gaps they have left', icon: Armchair },
  { id: 'remembering', hint: 'What you want to keep', icon: Image },
  { id: 'guilt', hint: 'The "if only" thoughts', icon: RotateCcw },
  { id: 'anger', hint: 'Somewhere to put it', icon: CloudLightning },
  { id: 'mixed-feelings', hint: "When it wasn't simple", icon: Blend },
  { id: 'what-happened', hint: 'About the death itself, only if you want to', icon: Footprints },
  { id: 'other-people', hint: 'Company, and being alone', icon: Users },
  { id: 'change', hint: 'A life you did not plan for', icon: Compass },
  { id: 'living-with-it', hint: 'What you carry with you', icon: Sprout },
];
