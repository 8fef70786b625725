import { placeOfZone } from '@grief/shared/zoned-time';
import { useState, type ReactNode } from 'react';
import { deviceTimeZone } from '../../data/locale';
import { useServerData } from '../../data/use-server-data';
import { Choice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';

const MOST_MATCHES = 8;

interface Props {
  value: string;
  onChange(timeZone: string): void;
}

function plain(words: string): string {
  return words
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_.'-]/g, '');
}

export function TimeZoneField({ value, onChange }: Props): ReactNode {
  const [searching, setSearching] = useState(false);
  const near = [...new Set([deviceTimeZone(), value])];

  function choose(timeZone: string): void {
    setSearching(timeZone === '');
    if (timeZone) onChange(timeZone);
  }

  return (
    <>
      <Choice
        weighty
        chips
        label="Time zone"
        hint="Where the service is. Relatives elsewhere also see their own time."
        options={[
          ...near.map((zone) => ({ value: zone, label: `${placeOfZone(zone)} time` })),
          { value: '', label: 'Somewhere else' },
        ]}
        value={searching ? '' : value}
        onChange={choose}
      />
      {searching && <ZoneSearch onChange={choose} />}
    </>
  );
}

function ZoneSearch({ onChange }: Pick<Props, 'onChange'>): ReactNode {
  const zones = useServerData('time-zones', (api) => api.funeral.timeZones());
  const [typed, setTyped] = useState('');
  const wanted = plain(typed);
  const options = (zones.data ?? [])
    .filter(({ id, name }) => plain(id).includes(wanted) || plain(name).includes(wanted))
    .map(({ id, name }) => ({ value: id, label: placeOfZone(id), hint: name }));
  // "India" should find India before Indiana.
  const isExact = ({ label, hint }: (typeof options)[number]): number =>
    Number([label, ...hint.split(' ')].some((word) => plain(word) === wanted));
  options.sort((a, b) => isExact(b) - isExact(a));

  return (
    <Stack>
      <Field
        label="Find a time zone"
        hint="Type its capital or largest city, such as Dublin or New York."
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      {wanted !== '' && (
        <Loaded from={zones}>
          {() =>
            options.length === 0 ? (
              <Notice text="No time zone has that name. Please try the capital, or a bigger city on the same time." />
            ) : (
              <Choice
                weighty
                labelHidden
                label="Matching time zones"
                options={options.slice(0, MOST_MATCHES)}
                value={null}
                onChange={onChange}
              />
            )
          }
        </Loaded>
      )}
    </Stack>
  );
}
