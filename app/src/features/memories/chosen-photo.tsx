import type { ReactNode } from 'react';
import { Photo } from '../../data/photo';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

export function ChosenPhoto({
  id,
  number,
  onRemove,
}: {
  id: string;
  number: number;
  onRemove(): void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack gap={4}>
      <Photo
        id={id}
        fit="contain"
        label={`Chosen photo ${number}`}
        style={{ aspectRatio: 4 / 3, borderRadius: RADIUS.control, backgroundColor: colors.sunken }}
      />
      <Button kind="quiet" label="Remove" spokenLabel={`Remove photo ${number}`} onPress={onRemove} />
    </Stack>
  );
}
