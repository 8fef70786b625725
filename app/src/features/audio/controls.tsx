import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/app-services';
import { counted } from '../../data/counted';
import type { Recording } from '../../device/abilities/audio';
import { useDevice } from '../../device/context';
import { clockTime } from '../../ui/clock-time';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, TARGET } from '../../ui/tokens';
import { usePlayer } from './use-player';

const SKIP_SEC = 15;

function inWords(seconds: number): string {
  return `${counted(Math.floor(seconds / 60), 'minute')} ${counted(Math.floor(seconds % 60), 'second')}`;
}

interface KeyProps {
  label: string;
  spokenLabel?: string;
  icon: Glyph;
  main?: boolean;
  onPress: () => void;
}

function Key({ label, spokenLabel, icon, main, onPress }: KeyProps): ReactNode {
  const { colors } = useTheme();
  const size = main ? 80 : TARGET.main;
  return (
    <Tappable
      aria-label={spokenLabel}
      onPress={onPress}
      pressedStyle={{ opacity: 0.7 }}
      style={{ minWidth: 96, alignItems: 'center', gap: 4, borderRadius: RADIUS.control }}
    >
      <View
        style={[
          {
            width: size,
            height: size,
            borderRadius: RADIUS.round,
            alignItems: 'center',
            justifyContent: 'center',
          },
          main ? { backgroundColor: colors.primary } : { borderWidth: 1, borderColor: colors.outline },
        ]}
      >
        <Icon glyph={icon} color={main ? 'onPrimary' : 'primary'} size={main ? 34 : 24} />
      </View>
      <Text variant={main ? 'label' : 'small'} color="primary">
        {label}
      </Text>
    </Tappable>
  );
}

export function Controls({
  recording,
  durationSec,
}: {
  recording: Recording;
  durationSec: number;
}): ReactNode {
  const { SeekBar } = useDevice();
  const { state, positionSec, play, pause, seek } = usePlayer(recording, durationSec);
  const going = state === 'playing' || state === 'waiting';
  const cutOff = !useOnline() && typeof recording.source === 'string';

  return (
    <Stack>
      <View>
        <SeekBar
          label="Position"
          spokenValue={`${inWords(positionSec)} of ${inWords(durationSec)}`}
          value={Math.floor(positionSec)}
          max={durationSec}
          onSeek={seek}
        />
        <Inline style={{ justifyContent: 'space-between', marginTop: -8 }}>
          {[clockTime(positionSec), state === 'waiting' ? 'Loading' : '', clockTime(durationSec)].map(
            (words, place) => (
              <Text key={place} variant="small" color="textSoft" style={{ fontVariant: ['tabular-nums'] }}>
                {words}
              </Text>
            ),
          )}
        </Inline>
      </View>
      <Inline gap={0} style={{ justifyContent: 'space-evenly' }}>
        <Key
          label={`Back ${SKIP_SEC}`}
          spokenLabel={`Back ${SKIP_SEC} seconds`}
          icon={RotateCcw}
          onPress={() => seek(positionSec - SKIP_SEC)}
        />
        <Key
          main
          label={going ? 'Pause' : 'Play'}
          icon={going ? Pause : Play}
          onPress={going ? pause : play}
        />
        <Key
          label={`Forward ${SKIP_SEC}`}
          spokenLabel={`Forward ${SKIP_SEC} seconds`}
          icon={RotateCw}
          onPress={() => seek(positionSec + SKIP_SEC)}
        />
      </Inline>
      {cutOff ? (
        <Notice text={state !== 'playing' && "You're offline, and this session has not been downloaded."} />
      ) : (
        <Notice tone="danger" text={state === 'failed' && "That didn't play. Press Play to try again."} />
      )}
    </Stack>
  );
}
