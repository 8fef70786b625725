import { formatTime } from '@grief/shared/dates';
import { placeOfZone } from '@grief/shared/zoned-time';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deviceTimeZone, useToday } from '../../data/locale';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type Glyph } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Planning } from './planning';
import { fullDay, howSoon, ownTime } from './words';

function Fact({ icon, text }: { icon: Glyph; text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <View style={{ flexDirection: 'row', gap: 12 }}>
      <View style={{ paddingTop: 3 }}>
        <Icon glyph={icon} color="memory" />
      </View>
      <Text selectable variant="excerpt">
        {text}
      </Text>
    </View>
  );
}

export function ServiceCard({ space, plan, mayEdit }: Planning): ReactNode {
  const today = useToday();
  const { date, time, timeZone, venue, officiant } = plan;
  const own = ownTime(plan, deviceTimeZone());
  const soon = date && howSoon(date, today);
  const started = Boolean(date || time || venue || officiant);

  return (
    <Card tone="memory">
      <Stack gap={4}>
        <Text variant="small" color="memory">
          {soon ? `The service is ${soon.toLowerCase()}` : 'The service'}
        </Text>
        <Text variant="heading" level={2}>
          {date ? fullDay(date) : 'No date yet'}
        </Text>
      </Stack>
      <Fact icon={Clock} text={time && formatTime(time) + (own ? ` ${placeOfZone(timeZone)} time` : '')} />
      <Fact icon={Globe} text={own} />
      <Fact icon={MapPin} text={venue} />
      <Fact icon={UserRound} text={officiant && `Led by ${officiant}`} />
      {!started && (
        <Text color="textSoft">The day, the place and who will lead it go here, once they are known.</Text>
      )}
      {mayEdit && (
        <Button
          kind="quiet"
          icon={Pencil}
          label={started ? 'Edit details' : 'Add details'}
          to={{ screen: 'FuneralDetails', params: { spaceId: space.id } }}
        />
      )}
    </Card>
  );
}
