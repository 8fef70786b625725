import { formatDistance } from '@grief/shared/distance';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useRegion } from '../../data/region';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { openLink } from '../../ui/open-link';
import type { Answer } from './use-search';

export function NoResults({
  answer: { outcome, place, query },
  widen,
}: {
  answer: Answer;
  widen: ReactNode;
}): ReactNode {
  const { mapLinks } = useDevice();
  const [region] = useRegion();
  const words = `${query.kind === 'crematorium' ? 'crematorium' : 'funeral home'} near ${place?.name ?? 'me'}`;
  const maps = <Button label="Search in your maps app" onPress={() => openLink(mapLinks.search(words))} />;

  switch (outcome) {
    case 'placeNotFound':
      return (
        <EmptyState
          icon={MapPinOff}
          title="Place not found"
          text="There are no results for that name. Please check the spelling, or try a larger town nearby."
        />
      );
    case 'postcodeUnknown':
      return (
        <EmptyState
          icon={MapPinOff}
          title="We don't know that postcode"
          text="Please type the name of the town instead."
        />
      );
    case 'noneNearby':
      return (
        <EmptyState
          icon={MapPinOff}
          title={`None within ${formatDistance(query.radiusKm, region)}`}
          text="Many funeral homes will travel, so one further away may still be able to help."
        >
          {widen}
          {maps}
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon={MapPinOff}
          title="We have no directory for this area"
          text="There may well be funeral homes close by. Your maps app can look for them."
        >
          {maps}
        </EmptyState>
      );
  }
}
