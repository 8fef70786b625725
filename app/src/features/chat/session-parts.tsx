import type { ChatThread, SessionTemplate } from '@grief/shared/contract/chat';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';

interface StepProps {
  template: SessionTemplate;
  stepIndex: number;
}

export function SessionProgress({ template: { steps }, stepIndex }: StepProps): ReactNode {
  const label = stepIndex < steps.length ? `Step ${stepIndex + 1} of ${steps.length}` : 'Finished';
  return <ProgressBar label={label} done={stepIndex / steps.length} />;
}

export function StepQuestion({ template, stepIndex }: StepProps): ReactNode {
  return (
    <Text variant="reading" level={2} style={{ marginTop: 12 }}>
      {template.steps[stepIndex]?.question}
    </Text>
  );
}

/** A summary has a line for each answer, which begins with its topic. Any other line is the AI's. */
function SummaryLine({ line, template }: { line: string; template: SessionTemplate }): ReactNode {
  const topic = template.steps.find((step) => line.startsWith(`${step.topic}: `))?.topic;
  return (
    <Stack gap={0}>
      <Text variant="small" color="textSoft">
        {topic ?? 'Summed up by the AI'}
      </Text>
      <Text selectable variant={topic ? 'excerpt' : 'body'}>
        {topic ? line.slice(topic.length + 2) : line}
      </Text>
    </Stack>
  );
}

export function SessionEnding({
  template,
  thread,
}: {
  template: SessionTemplate;
  thread: ChatThread;
}): ReactNode {
  const { dispatch } = useNavigation();
  if (thread.summary === null) {
    return (
      <Card style={{ marginTop: 12 }}>
        <Text variant="heading" level={2}>
          Set aside for now
        </Text>
        <Text color="textSoft">
          It is fine to stop part-way. What you wrote is kept here, and you can begin again whenever you like.
        </Text>
        <Button
          kind="main"
          label="Begin again"
          onPress={() => dispatch(StackActions.replace('GuidedSession', { templateId: template.id }))}
        />
      </Card>
    );
  }
  return (
    <Card tone="primary" role="group" aria-label="Your summary" style={{ marginTop: 12, gap: 16 }}>
      <Text variant="heading" level={2}>
        Your summary
      </Text>
      {thread.summary.split(/\n+/).map((line) => (
        <SummaryLine key={line} line={line} template={template} />
      ))}
      <Text variant="small" color="textSoft">
        This is saved with your past sessions.
      </Text>
      <Button kind="main" label="Done" onPress={() => dispatch(StackActions.popTo('GuidedSessions'))} />
    </Card>
  );
}
