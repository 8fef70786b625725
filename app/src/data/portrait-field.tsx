import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Labelled } from '../ui/field';
import { Inline } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { PhotoSender } from './photo-sender';
import { Portrait } from './portrait';

interface Props {
  name: string;
  value: string | null;
  onChange(photoId: string | null): void;
  /** The space that the photo is for. Without one, only the user can see it. */
  spaceId?: string;
  /** Lets a form wait for the photo before it is saved. */
  onOpening(opening: boolean): void;
}

export function PortraitField({ name, value, onChange, ...sender }: Props): ReactNode {
  const { textScale } = useTheme();
  return (
    <Labelled label="Their photo">
      <Inline gap={20}>
        <Portrait name={name} photoId={value} size={104} />
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 * textScale }}>
          <PhotoSender
            {...sender}
            label={value ? 'Change photo' : 'Choose a photo'}
            ids={value ? [value] : []}
            onChosen={([id = null]) => onChange(id)}
          >
            {value && <Button kind="quiet" label="Remove photo" onPress={() => onChange(null)} />}
          </PhotoSender>
        </View>
      </Inline>
    </Labelled>
  );
}
