import directory from '@grief/content/helplines.json';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Choice } from './choice';
import { Dialog } from './dialog';
import { Inline, Stack } from './layout';
import { openLink } from './open-link';
import { Text } from './text';

interface Line {
  name: string;
  display?: string;
  dial?: string;
  sms?: { to: string; keyword?: string };
  hours?: string;
}

export interface Country {
  name: string;
  emergency: string[];
  /** The first is the main one. */
  crisis: Line[];
  /** These keep office hours, so they never go on the crisis card. */
  bereavement?: Line[];
}

const COUNTRIES: Record<string, Country> = directory.countries;
/** ISO 3166's code for "no country in particular". */
const ELSEWHERE = 'ZZ';
const ALWAYS_OPEN = '24/7';

export function countryOf(region: string | null): Country | undefined {
  return COUNTRIES[region ?? ELSEWHERE];
}

interface LineProps {
  line: Line;
  /** Makes its call the screen's main action. */
  main?: boolean;
}

function CallButton({ line: { display, dial }, main }: LineProps): ReactNode {
  if (!dial) return null;
  return (
    <Button
      kind={main ? 'help' : 'helpOutline'}
      icon={Phone}
      label={`Call ${display}`}
      onPress={() => openLink(`tel:${dial}`)}
    />
  );
}

function TextButton({ line: { sms } }: LineProps): ReactNode {
  if (!sms) return null;
  return (
    <Button
      kind="helpOutline"
      icon={MessageSquare}
      label={sms.keyword ? `Text ${sms.keyword} to ${sms.to}` : `Text ${sms.to}`}
      onPress={() => openLink(`sms:${sms.to}${sms.keyword ? `?body=${sms.keyword}` : ''}`)}
    />
  );
}

function DirectoryButton(): ReactNode {
  return (
    <Button
      kind="help"
      label="Find a helpline in your country"
      onPress={() => openLink(directory.directory)}
    />
  );
}

export function Helpline({ line, main }: LineProps): ReactNode {
  return (
    <Stack>
      <Stack gap={0}>
        <Text variant="name">{line.name}</Text>
        {line.hours ? (
          <Text variant="small" color="textSoft">
            {line.hours === ALWAYS_OPEN ? 'Open all day and all night' : line.hours}
          </Text>
        ) : null}
      </Stack>
      <CallButton line={line} main={main} />
      <TextButton line={line} />
    </Stack>
  );
}

interface CountryProps {
  country: Country | undefined;
  main?: boolean;
}

/** A country's crisis lines, or the way to find one where none is listed. */
export function CrisisLines({ country }: CountryProps): ReactNode {
  if (!country) return <DirectoryButton />;
  return (
    <Stack gap={20}>
      {country.crisis.map((line, index) => (
        <Helpline key={line.name} line={line} main={index === 0} />
      ))}
    </Stack>
  );
}

/** One number to call and one to text. It may be the middle of the night, so a line that never closes comes first. */
export function FirstLines({ country, main }: CountryProps): ReactNode {
  if (!country) return <DirectoryButton />;
  const phones = country.crisis.filter(({ dial }) => dial);
  const call = phones.find(({ hours }) => hours === ALWAYS_OPEN) ?? phones[0];
  const text = country.crisis.find(({ sms }) => sms);
  return [...new Set([call, text])].map(
    (line) =>
      line && (
        <Stack key={line.name} gap={4}>
          <Text variant="small" color="textSoft">
            {line.hours === ALWAYS_OPEN ? `${line.name}, day or night` : line.name}
          </Text>
          <Stack>
            {line === call && <CallButton line={line} main={main} />}
            {line === text && <TextButton line={line} />}
          </Stack>
        </Stack>
      ),
  );
}

export function EmergencyCall({ country, main }: CountryProps): ReactNode {
  const number = country?.emergency[0];
  if (!number)
    return <Text variant="label">If a life is in danger now, call your local emergency number.</Text>;
  return (
    <Stack gap={4}>
      <Text>If a life is in danger now</Text>
      <Button
        kind={main ? 'help' : 'helpOutline'}
        icon={Phone}
        label={`Call ${number}`}
        onPress={() => openLink(`tel:${number}`)}
      />
    </Stack>
  );
}

const COUNTRY_OPTIONS = Object.entries(COUNTRIES)
  .map(([value, { name }]) => ({ value, label: name }))
  .sort((a, b) => (a.label < b.label ? -1 : 1))
  .concat({ value: ELSEWHERE, label: 'Somewhere else' });

/** Names the country whose numbers are showing, and lets the user change it. */
export function CountryPicker({
  region,
  onChange,
  nameOnly,
}: {
  region: string | null;
  onChange: (region: string) => void;
  /** Where no numbers are on the screen. */
  nameOnly?: boolean;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const country = countryOf(region);
  const whoseNumbers = country ? `Numbers for: ${country.name}` : 'We have no numbers for where you are.';

  function choose(chosen: string): void {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <Inline gap={0} style={{ justifyContent: 'space-between', columnGap: 16 }}>
      <Text color="textSoft">{nameOnly ? (country?.name ?? 'Somewhere else') : whoseNumbers}</Text>
      <Button kind="quiet" label="Change country" onPress={() => setChoosing(true)} />
      {choosing && (
        <Dialog title="Where are you now?" onClose={() => setChoosing(false)}>
          <Button label="Close" onPress={() => setChoosing(false)} />
          <Choice
            chips
            weighty
            label="Country"
            labelHidden
            options={COUNTRY_OPTIONS}
            value={country ? region : ELSEWHERE}
            onChange={choose}
          />
        </Dialog>
      )}
    </Inline>
  );
}
