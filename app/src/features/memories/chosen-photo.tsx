import { useCallback, type ReactNode } from 'react';
import { Picture } from '../../data/photo';
import type { Bytes } from '../../device/abilities/photos';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

export function ChosenPhoto({
  bytes,
  number,
  onRemove,
}: {
  bytes: Bytes;
  number: number;
  onRemove(): void;
}): ReactNode {
  const { colors } = useTheme();
  const load = useCallback(async () => bytes, [bytes]);
  return (
    <Stack gap={4}>
      <Picture
        load={load}
        mime="image/jpeg"
        fit="contain"
        label={`Chosen photo ${number}`}
        style={{ aspectRatio: 4 / 3, borderRadius: RADIUS.control, backgroundColor: colors.sunken }}
      />
      <Button kind="quiet" label="Remove" spokenLabel={`Remove photo ${number}`} onPress={onRemove} />
    </Stack>
  );
}
