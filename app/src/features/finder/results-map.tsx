import type { Findings, FuneralHomeResult } from '@grief/shared/contract/finder';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/context';
import { useCardStyle } from '../../ui/card';
import { useIsWide, useTheme } from '../../ui/theme';

/** Degrees around the pins, so that one pin alone is shown with its streets. */
const MARGIN = 0.004;

interface Props {
  styles: Findings['mapStyles'];
  results: FuneralHomeResult[];
  onPress: (result: FuneralHomeResult | undefined) => void;
}

/** If the map cannot be drawn it takes no room, and the list stands alone. */
export function ResultsMap({ styles, results, onPress }: Props): ReactNode {
  const { PinMap } = useDevice();
  const styleUrl = styles[useTheme().scheme];
  const wide = useIsWide();
  const card = useCardStyle();
  const [failed, setFailed] = useState(false);
  if (failed) return null;

  const [lats, lons] = [results.map(({ lat }) => lat), results.map(({ lon }) => lon)];
  return (
    <View style={[card, { overflow: 'hidden' }, wide ? { flex: 1, height: 560 } : { height: 240 }]}>
      <PinMap
        key={`${styleUrl} ${lats.join()}`}
        styleUrl={styleUrl}
        bounds={[
          Math.min(...lons) - MARGIN,
          Math.min(...lats) - MARGIN,
          Math.max(...lons) + MARGIN,
          Math.max(...lats) + MARGIN,
        ]}
        pins={results.map((result, index) => ({ ...result, number: index + 1 }))}
        onPress={({ number }) => onPress(results[number - 1])}
        onFail={() => setFailed(true)}
      />
    </View>
  );
}
