import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

/** The number that two devices show, so that people can tell that they are talking to each other. */
export function Fingerprint({ digits }: { digits: string | undefined }): ReactNode {
  return (
    <Text variant="display" style={{ fontVariant: ['tabular-nums'], letterSpacing: 2 }}>
      {digits ?? ' '}
    </Text>
  );
}
