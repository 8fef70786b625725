import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useRegion } from '../../data/region';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/card';
import { countryOf, CountryPicker, CrisisLines, EmergencyCall, Helpline } from '../../ui/helplines';
import { IconBadge } from '../../ui/icon';
import { Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';

export function HelpScreen(): ReactNode {
  const [region, setRegion] = useRegion();
  const country = countryOf(region);
  return (
    <Screen
      title="You can talk to a person now"
      intro="You don't need the right words, and it doesn't have to be an emergency."
    >
      <Stack>
        <CountryPicker region={region} onChange={setRegion} />
        <Card tone="help">
          <CrisisLines country={country} />
        </Card>
        <Card>
          <EmergencyCall country={country} />
        </Card>
        <Row
          title="Breathe for a minute"
          hint="Something to follow while you decide"
          leading={<IconBadge glyph={Wind} />}
          to={{ screen: 'Breathing' }}
        />
      </Stack>
      {country?.bereavement && (
        <Section title="To talk about your grief" hint="Open during the day.">
          <Card>
            {country.bereavement.map((line) => (
              <Helpline key={line.name} line={line} />
            ))}
          </Card>
        </Section>
      )}
      <Button kind="quiet" label="How we respond to a crisis" to={{ screen: 'CrisisProtocol' }} />
    </Screen>
  );
}
