import { showsCard, type CardRisk, type Risk } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Card, Row } from '../ui/card';
import { countryOf, CountryPicker, EmergencyCall, FirstLines } from '../ui/helplines';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useRegion } from './region';

// The rules compile when they are first used. Doing that now keeps the wait from someone who has pressed Send.
for (const words of ['I want to die. I want to die.', 'I miss her. It is late.'])
  setTimeout(() => screenText(words));

const HEADINGS: Record<CardRisk, string> = {
  crisis: 'You can talk to a person now',
  urgent: 'Please reach a person now',
  someoneElse: 'You can get help for them now',
};

function Helplines({ risk }: { risk: CardRisk }): ReactNode {
  const [region, setRegion] = useRegion();
  const country = countryOf(region);
  return (
    <Card tone="help" role="group" aria-label="Crisis help" style={{ padding: 16 }}>
      <View role="alert" aria-live="assertive">
        <Text variant="name" color="help" level={2}>
          {HEADINGS[risk]}
        </Text>
      </View>
      {risk === 'urgent' && <EmergencyCall country={country} main />}
      <FirstLines country={country} main={risk !== 'urgent' || !country} />
      {risk !== 'urgent' && <EmergencyCall country={country} />}
      <Text variant="small">No person is watching what you write here, and this app cannot send help.</Text>
      <Button kind="quiet" icon={Wind} label="Breathe for a minute" to={{ screen: 'Breathing' }} />
      <CountryPicker region={region} onChange={setRegion} />
    </Card>
  );
}

/** The help that a risk calls for: helplines, a quiet way to them where it is unclear, or nothing. */
export function CrisisCard({ risk }: { risk: Risk }): ReactNode {
  if (showsCard(risk)) return <Helplines risk={risk} />;
  if (risk !== 'unclear') return null;
  return (
    <Row
      tone="help"
      title="If you'd like a person to talk to"
      hint="See helplines for where you are"
      leading={<Icon glyph={Phone} color="help" />}
      to={{ screen: 'Help' }}
    />
  );
}
