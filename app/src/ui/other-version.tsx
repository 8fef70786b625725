import type { ReactNode } from 'react';
import { Button } from './button';
import { Card } from './card';
import { Inline } from './layout';
import { Text } from './text';

interface Props {
  /** What was changed, such as "the biography". */
  what: string;
  /** Their version. */
  children: ReactNode;
  onKeepMine(): void;
  onUseTheirs(): void;
}

/** Shown when two people have changed the same words. Nothing is overwritten until the user chooses. */
export function OtherVersion({ what, children, onKeepMine, onUseTheirs }: Props): ReactNode {
  return (
    <Card tone="memory">
      <Text role="status" variant="label">
        {`Someone else changed ${what} while you were writing. This is their version.`}
      </Text>
      {children}
      <Inline>
        <Button label="Keep mine" onPress={onKeepMine} />
        <Button label="Use theirs" onPress={onUseTheirs} />
      </Inline>
    </Card>
  );
}
