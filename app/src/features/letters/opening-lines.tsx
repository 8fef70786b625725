import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Labelled } from '../../ui/field';

const OPENINGS = [
  'I keep wanting to tell you',
  'Since you died,',
  'Today I remembered',
  'I never got to say',
  'Thank you for',
  'I am sorry that',
  'I am still angry that',
  'I had so hoped that we would',
];

export function OpeningLines({ onChoose }: { onChoose: (opening: string) => void }): ReactNode {
  const [wanted, setWanted] = useState(false);
  if (!wanted) return <Button label="Help me begin" onPress={() => setWanted(true)} />;
  return (
    <Labelled label="Some ways to begin" hint="Choose one, and carry on in your own words.">
      {OPENINGS.map((opening) => (
        <Row
          key={opening}
          tone="memory"
          title={`${opening}…`}
          titleVariant="excerpt"
          onPress={() => onChoose(opening)}
        />
      ))}
    </Labelled>
  );
}
