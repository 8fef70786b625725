import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  eyebrow: string;
  question: string;
  children?: ReactNode;
}

export function PromptCard({ eyebrow, question, children }: Props): ReactNode {
  return (
    <Card tone="primary" style={{ gap: 16 }}>
      <Stack gap={4}>
        <Text variant="small" color="textSoft">
          {eyebrow}
        </Text>
        <Text variant="quote">{question}</Text>
      </Stack>
      {children}
    </Card>
  );
}
