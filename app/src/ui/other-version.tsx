import type { ReactNode } from 'react';
import { Button } from './button';
import { Card } from './card';
import { DiscardChanges } from './discard-changes';
import { Inline } from './layout';
import { Text } from './text';

/** Their words, followed by each of my lines that they lack. */
export function together(theirs: string, mine: string): string {
  const known = new Set(theirs.split('\n').filter(Boolean));
  const added = mine.split('\n').filter((line) => !known.has(line));
  return [theirs, '', ...added]
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

interface Props {
  /** What was changed, such as "the biography". */
  what: string;
  /** Their version: words, or a picture. */
  children: ReactNode;
  /** For writing that is long enough to be put `together`. */
  onKeepBoth?(): void;
  onKeepMine(): void;
  onUseTheirs(): void;
}

/** Shown when two people have changed the same words. Nothing is overwritten until the user chooses. */
export function OtherVersion({ what, children, onKeepBoth, onKeepMine, onUseTheirs }: Props): ReactNode {
  return (
    <Card tone="memory">
      <Text role="status" variant="label">
        {`Someone else changed ${what} while you were writing. This is their version.`}
      </Text>
      {typeof children === 'string' ? (
        <Text selectable variant="excerpt">
          {children || 'They left it empty.'}
        </Text>
      ) : (
        children
      )}
      <Inline style={{ columnGap: 16 }}>
        {onKeepBoth && <Button label="Keep both" onPress={onKeepBoth} />}
        <Button label="Keep mine" onPress={onKeepMine} />
        <DiscardChanges label="Use theirs" onDiscard={onUseTheirs} />
      </Inline>
    </Card>
  );
}
