import { DAILY_MESSAGES } from '@grief/shared/contract/chat';
import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/user-data';
import { Card } from '../../ui/card';
import { Point } from '../../ui/point';

export function Benefits(): ReactNode {
  const { adult } = useProfile();
  return (
    <Card style={{ gap: 20 }}>
      <Point icon={Headphones} title="Every recording" text="To play online or offline" />
      {/* Under 18 the AI stays off, with premium too. */}
      {adult && (
        <>
          <Point icon={Footprints} title="Every guided session" text="Led by the AI, one step at a time" />
          <Point
            icon={MessageCircle}
            title={`Up to ${DAILY_MESSAGES.premium} AI messages a day`}
            text={`Without Premium there are ${DAILY_MESSAGES.free}`}
          />
        </>
      )}
    </Card>
  );
}
