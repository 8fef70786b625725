import { WIDER_KM, type FuneralHomeResult } from '@grief/shared/contract/finder';
import { formatDistance } from '@grief/shared/distance';
import { useState, type ReactNode } from 'react';
import { useRegion } from '../../data/region';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { NumberBadge } from '../../ui/number-badge';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { ChosenPlace } from './chosen-place';
import { NoResults } from './no-results';
import { ResultDialog } from './result-dialog';
import { ResultsMap } from './results-map';
import type { Answer, Query } from './use-search';

const AT_A_TIME = 10;
const KINDS = [
  { value: undefined, label: 'All' },
  { value: 'funeralHome' as const, label: 'Funeral homes' },
  { value: 'crematorium' as const, label: 'Crematoria' },
];

export function Results({
  answer,
  refine,
}: {
  answer: Answer;
  refine: (change: Partial<Query>) => void;
}): ReactNode {
  const { outcome, results, query } = answer;
  const [region] = useRegion();
  const wide = useIsWide();
  const [count, setCount] = useState(AT_A_TIME);
  const [opened, setOpened] = useState<FuneralHomeResult>();
  const shown = results.slice(0, count);
  const widen = query.radiusKm < WIDER_KM && !answer.more && (
    <Button
      label={`Look within ${formatDistance(WIDER_KM, region)}`}
      onPress={() => refine({ radiusKm: WIDER_KM })}
    />
  );

  return (
    <Stack gap={16}>
      <ChosenPlace answer={answer} onChoose={(near) => refine({ near })} />
      {(outcome === 'found' || query.kind) && (
        <Choice
          chips
          labelHidden
          label="Kind"
          options={KINDS}
          value={query.kind}
          onChange={(kind) => refine({ kind })}
        />
      )}
      {outcome !== 'found' ? (
        <NoResults answer={answer} widen={widen} />
      ) : (
        <>
          <Notice tone="memory" text={answer.caution} />
          <Stack
            gap={wide ? 24 : 16}
            style={wide && { flexDirection: 'row-reverse', alignItems: 'flex-start' }}
          >
            <ResultsMap styles={answer.mapStyles} results={shown} onPress={setOpened} />
            <Stack style={wide && { flex: 1 }}>
              {shown.map((result, index) => (
                <Row
                  key={index}
                  eyebrow={`${formatDistance(result.distanceKm, region)} away`}
                  title={result.name}
                  titleVariant="name"
                  hint={result.address}
                  leading={<NumberBadge number={index + 1} />}
                  onPress={() => setOpened(result)}
                >
                  {result.phoneDisplay ? <Text color="primary">{result.phoneDisplay}</Text> : null}
                </Row>
              ))}
              {count < results.length ? (
                <Button label="Show more" onPress={() => setCount(count + AT_A_TIME)} />
              ) : (
                widen
              )}
              <Text variant="small" color="textSoft">
                {`Nearest first. Nobody pays to be listed, and some may be missing or out of date. ${answer.credits.map((credit) => `${credit}.`).join(' ')}`}
              </Text>
            </Stack>
          </Stack>
        </>
      )}
      {opened && <ResultDialog result={opened} onClose={() => setOpened(undefined)} />}
    </Stack>
  );
}
