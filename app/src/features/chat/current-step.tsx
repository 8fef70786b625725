import type { SessionTemplate } from '@grief/shared/contract/chat';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SessionEnding, StepQuestion } from './session-parts';
import type { OpenThread } from './use-thread';

interface Props {
  threadId: string;
  template: SessionTemplate;
  open: OpenThread;
  /** A skip now would file the answer that is on its way under the next question. */
  answering: boolean;
  onSkipped: OpenThread['merge'];
}

/** Where a guided session stands: the question that is waiting, or its ending. */
export function CurrentStep({ threadId, template, open, answering, onSkipped }: Props): ReactNode {
  const api = useApi();
  const thread = open.data?.thread;
  const stepIndex = thread?.stepIndex ?? 0;
  const skip = useAction(async () => {
    const news = {
      thread: await api.chat.skipStep({ threadId, sessionTemplateId: template.id, stepIndex }),
      messages: [],
    };
    open.merge(news);
    onSkipped(news);
  });

  if (thread && thread.status !== 'active') return <SessionEnding template={template} thread={thread} />;
  return (
    <>
      {open.messages.at(-1)?.stepIndex !== stepIndex && (
        <StepQuestion template={template} stepIndex={stepIndex} />
      )}
      <Button
        kind="quiet"
        label="Skip this question"
        busy={skip.busy}
        disabled={answering}
        onPress={skip.run}
      />
      <Notice tone="danger" text={skip.error} />
    </>
  );
}
