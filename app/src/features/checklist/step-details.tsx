import { Day, formatDay } from '@grief/shared/dates';
import type { Checklist, StartingEvent } from '@grief/shared/records/checklist';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/locale';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Notice, Tag } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import type { PlannedStep } from '../../data/checklist-plan';

const KINDS = { duty: 'Has to be done', claim: 'Help you can claim', advice: undefined };

const EVENTS: Record<StartingEvent, string> = {
  death: 'The day they died',
  birth: 'The day your baby was born',
  goAhead: 'The day you had the go-ahead',
  reference: 'The day you got the reference',
  funeral: 'The day of the burial or cremation',
};

function deadlineInWords({ deadline, due, waiting }: PlannedStep, today: string): string | undefined {
  if (waiting)
    return 'The usual time limit is on hold while the death is being investigated. You will be told what happens next.';
  if (!due) return deadline?.words;
  const day = formatDay(due, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
  return `${deadline?.words} ${due < today ? `That was ${day}. If it has not been done, get in touch and explain.` : `That is by ${day}.`}`;
}

interface Props {
  step: PlannedStep;
  days: Checklist['days'];
  /** Days that come from the Person's details, and are changed there. */
  fixed: Checklist['days'];
  onDay: (event: StartingEvent, day: string | null) => void;
}

export function StepDetails({ step, days, fixed, onDay }: Props): ReactNode {
  const { DateField } = useDevice();
  const today = useToday();
  const event = step.deadline?.count?.from;
  // A year is typed a digit at a time, and only a whole one is saved.
  const [typed, setTyped] = useState((event && days[event]) ?? null);
  const { kind, by, text, phone } = step;
  return (
    <>
      {(KINDS[kind] || by) && (
        <Inline gap={8}>
          <Tag tone="primary" text={KINDS[kind]} />
          <Tag text={by && `Usually by ${by.replace('The', 'the')}`} />
        </Inline>
      )}
      <Text>{text}</Text>
      <Notice icon={Clock} text={deadlineInWords(step, today)} />
      {event && !fixed[event] && !step.waiting && (
        <DateField
          label={EVENTS[event]}
          hint="If you know it, we will work out the date."
          value={typed}
          onChange={(day) => {
            setTyped(day);
            if (Day.nullable().safeParse(day).success) onDay(event, day);
          }}
        />
      )}
      {phone ? (
        <Button
          icon={Phone}
          label={`Call ${phone}`}
          onPress={() => openLink(`tel:${phone.replace(/\D/g, '')}`)}
        />
      ) : null}
    </>
  );
}

export function StepSource({
  step: { link, checked },
  children,
}: {
  step: PlannedStep;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={0}>
      {children}
      {link && (
        <Button
          kind="quiet"
          icon={ExternalLink}
          label={`Read more at ${link.name}`}
          onPress={() => openLink(link.url)}
        />
      )}
      <Text variant="small" color="textSoft">{`Last checked ${formatDay(checked)}`}</Text>
    </Stack>
  );
}
