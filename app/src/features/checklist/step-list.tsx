import { formatDay } from '@grief/shared/dates';
import { derivedId } from '@grief/shared/ids';
import type { Checklist, StartingEvent } from '@grief/shared/records/checklist';
import { use, useState, type ReactNode } from 'react';
import type { ChecklistFor } from '../../data/checklist';
import { useToday } from '../../data/locale';
import { useRecords } from '../../data/records/hooks';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/card';
import { Checkbox } from '../../ui/choice';
import { Dialog } from '../../ui/dialog';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageScrollContext } from '../../ui/page-scroll';
import { Text } from '../../ui/text';
import { AddToTasks } from './add-to-tasks';
import { planSteps, type PlannedStep } from '../../data/checklist-plan';
import { StepDetails, StepSource } from './step-details';

const AT_A_TIME = 3;

export function StepList({
  checklist: { id, person, save },
  answers,
}: {
  checklist: ChecklistFor;
  answers: Checklist;
}): ReactNode {
  const { records } = useUserData();
  const page = use(PageScrollContext);
  const today = useToday();
  const ticks = useRecords('checklistTick');
  const [openId, setOpenId] = useState<string>();
  // A step that has just been ticked stays where it is until the user asks for the next ones.
  const [held, setHeld] = useState<string[]>();
  const change = useAction((saving: () => Promise<unknown>) => saving());
  if (!ticks) return null;

  const fromPerson: Checklist['days'] = { death: person?.data.deathDate, birth: person?.data.birthDate };
  const days = {
    ...answers.days,
    death: fromPerson.death ?? answers.days.death,
    birth: fromPerson.birth ?? answers.days.birth,
  };
  const steps = planSteps({ ...answers, days }, today);
  const tickOf = new Map(
    ticks.filter(({ data }) => data.checklistId === id).map((tick) => [tick.data.stepId, tick]),
  );
  const isDone = (step: PlannedStep): boolean => tickOf.get(step.id)?.data.done ?? false;

  const toDo = steps.filter((step) => !isDone(step) && !step.earlier);
  const next =
    held?.flatMap((heldId) => steps.filter((step) => step.id === heldId)) ?? toDo.slice(0, AT_A_TIME);
  const rest = steps.filter((step) => !next.includes(step));
  const waiting = rest.filter((step) => toDo.includes(step));
  const canWait = waiting.filter(
    ({ stage, pressing }) => !pressing && (stage === 'weeks' || stage === 'months'),
  );
  const groups = {
    'After those': waiting.filter((step) => !canWait.includes(step)),
    'These can wait a week or two': canWait.filter(({ stage }) => stage === 'weeks'),
    'These can wait longer': canWait.filter(({ stage }) => stage === 'months'),
    'From the first hours': rest.filter((step) => step.earlier && !isDone(step)),
    Done: rest.filter(isDone),
  };
  const opened = steps.find((step) => step.id === openId);

  function keep(saving: () => Promise<unknown>): void {
    if (next.length > 0) setHeld(next.map((step) => step.id));
    void change.run(saving);
  }

  function moveOn(): void {
    setHeld(undefined);
    page?.current?.scrollTo({ y: 0, animated: false });
  }

  function body(step: PlannedStep): ReactNode {
    const tick = tickOf.get(step.id) ?? { id: derivedId(id, step.id), revs: [] };
    const setDay = (event: StartingEvent, day: string | null): void =>
      keep(() => save({ ...answers, days: { ...answers.days, [event]: day } }));
    return (
      <>
        <StepDetails step={step} days={days} fixed={fromPerson} onDay={setDay} />
        <Checkbox
          label="Done, or not needed"
          value={isDone(step)}
          onChange={(done) =>
            keep(() => records.save('checklistTick', tick, { checklistId: id, stepId: step.id, done }))
          }
        />
        <StepSource step={step}>
          <AddToTasks step={step} personName={person?.data.name} />
        </StepSource>
      </>
    );
  }

  return (
    <>
      <Notice tone="danger" text={change.error} />
      <Section
        title="Next"
        hint={
          next.length === 0
            ? 'There is nothing left on this list. That was a great deal to carry.'
            : undefined
        }
      >
        {next.map((step) => (
          <Card key={step.id} role="group" aria-label={step.title}>
            <Text variant="name" level={3}>
              {step.title}
            </Text>
            {body(step)}
          </Card>
        ))}
        {next.some(isDone) && <Button kind="main" label="Show what comes next" onPress={moveOn} />}
      </Section>
      {Object.entries(groups).map(
        ([title, group]) =>
          group.length > 0 && (
            <Section key={title} title={title}>
              {group.map((step) => (
                <Row
                  key={step.id}
                  title={step.title}
                  hint={
                    step.due && step.due >= today && !isDone(step) ? `By ${formatDay(step.due)}` : undefined
                  }
                  onPress={() => setOpenId(step.id)}
                />
              ))}
            </Section>
          ),
      )}
      {opened && (
        <Dialog title={opened.title} onClose={() => setOpenId(undefined)}>
          {body(opened)}
          <Notice tone="danger" text={change.error} />
          <Button label="Close" onPress={() => setOpenId(undefined)} />
        </Dialog>
      )}
    </>
  );
}
