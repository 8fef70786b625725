import type { Place } from '@grief/shared/contract/finder';
import { formatDistance } from '@grief/shared/distance';
import { useState, type ReactNode } from 'react';
import { useRegion } from '../../data/region';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Answer } from './use-search';

/** Says where was searched, and offers the other places of that name. */
export function ChosenPlace({
  answer,
  onChoose,
}: {
  answer: Answer;
  onChoose: (place: Place) => void;
}): ReactNode {
  const { place, otherPlaces, results, more, query } = answer;
  const [region] = useRegion();
  const [choosing, setChoosing] = useState(false);
  if (!place && typeof query.near === 'string') return null;
  return (
    <Stack gap={0}>
      <Stack gap={4} aria-live="polite">
        <Text variant="heading" level={2}>{`Near ${place?.name ?? 'you'}`}</Text>
        {results.length > 0 && (
          <Text color="textSoft">{`${more ? 'The nearest ' : ''}${results.length} within ${formatDistance(query.radiusKm, region)}`}</Text>
        )}
      </Stack>
      {otherPlaces.length > 0 && (
        <Button kind="quiet" label="I meant a different place" onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <Dialog title="Which did you mean?" onClose={() => setChoosing(false)}>
          {otherPlaces.map((other) => (
            <Row key={other.name} title={other.name} titleVariant="excerpt" onPress={() => onChoose(other)} />
          ))}
          <Button label="Close" onPress={() => setChoosing(false)} />
        </Dialog>
      )}
    </Stack>
  );
}
