import { useState, type ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface Props {
  label: string;
  question: string;
  /** What it will mean. */
  text: string;
  children?: ReactNode;
  /** The words on the button that goes ahead. Without them, the step cannot be taken yet. */
  action: string | undefined;
  onConfirm(): Promise<unknown>;
}

/** A quiet button for something that cannot be undone. It asks first, and a failure shows in the question. */
export function WeightyStep({ label, question, text, children, action, onConfirm }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const step = useAction(() => onConfirm().then(close));
  return (
    <>
      <Button kind="quietDanger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={question} onClose={close}>
          <Text>{text}</Text>
          {children}
          <Notice tone="danger" text={step.error} />
          <Stack style={{ flexDirection: 'column-reverse' }}>
            <Button label={action ? 'Cancel' : 'Close'} onPress={close} />
            {action && <Button kind="danger" label={action} busy={step.busy} onPress={step.run} />}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
