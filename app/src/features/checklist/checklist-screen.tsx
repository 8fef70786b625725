import { useState, type ReactNode } from 'react';
import { useChecklist } from '../../data/checklist';
import { nameOf, usePeople } from '../../data/people';
import { useSpaces } from '../../data/spaces';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Text } from '../../ui/text';
import { GUIDES } from '../../data/checklist-guides';
import { Questions } from './questions';
import { StepList } from './step-list';

export function ChecklistScreen({ route, navigation }: ScreenProps<'Checklist'>): ReactNode {
  const checklist = useChecklist(route.params?.personId);
  const people = usePeople() ?? [];
  const spaces = useSpaces().data;
  const [changing, setChanging] = useState(false);
  if (!checklist) return <LoadingScreen />;

  const { id, person, answers } = checklist;
  const whose = people.length > 1 && (
    <Choice
      weighty
      chips
      label="Who is this about?"
      options={people.map((each) => ({ value: each.id, label: nameOf(each.data), serif: true }))}
      value={person?.id}
      onChange={(personId) => navigation.setParams({ personId })}
    />
  );

  if (!answers || changing) {
    return (
      <Screen
        key="questions"
        title="What do I do now?"
        intro="Very little has to happen today. The rules differ from place to place, so first we need to know where."
      >
        {whose}
        <Questions key={id} checklist={checklist} onDone={() => setChanging(false)} />
      </Screen>
    );
  }
  return (
    <Screen key="steps" title="What do I do now?" intro="One at a time is enough. Your ticks are private.">
      {whose}
      <StepList key={id} checklist={checklist} answers={answers} />
      {spaces?.length === 0 && (
        <Row
          tone="memory"
          title="Share these out"
          hint="In a family space, any step can become a task for someone else"
          to={{ screen: 'Family' }}
        />
      )}
      <Stack gap={4}>
        <Text variant="small" color="textSoft">
          {`Place of death: ${GUIDES[answers.diedIn].name}. These steps come from published guidance, and are not legal advice. Rules change, so check anything important with the office concerned.`}
        </Text>
        <Button kind="quiet" label="Change my answers" onPress={() => setChanging(true)} />
      </Stack>
    </Screen>
  );
}
