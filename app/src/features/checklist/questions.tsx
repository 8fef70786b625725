import type { Checklist, Circumstance, Jurisdiction } from '@grief/shared/records/checklist';
import type { Person } from '@grief/shared/records/person';
import { useState, type ReactNode } from 'react';
import type { ChecklistFor } from '../../data/checklist';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Checkbox, Choice, MultiChoice, type Option } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import { GUIDES } from '../../data/checklist-guides';
import { possibleSteps } from '../../data/checklist-plan';

const PLACES = Object.entries(GUIDES).map(([value, { name }]) => ({
  value: value as Jurisdiction,
  label: name,
}));

/** What the Person's details already say. */
function known(person: Person | undefined): Circumstance[] {
  if (person?.relationship === 'partner') return ['partner'];
  return person?.relationship === 'baby' ? ['child'] : [];
}

/** Only what could apply is asked, so that a widow is never asked about a stillbirth. */
function worthAsking(
  person: Person | undefined,
  places: Pick<Checklist, 'diedIn' | 'livedIn'>,
  chosen: Circumstance[],
): Option<Circumstance>[] {
  const relationship = person?.relationship ?? undefined;
  const isPartner = relationship === 'partner' || (!relationship && chosen.includes('partner'));
  const ageMatters = possibleSteps(places).some(({ unless }) => unless.includes('pensionAge'));
  const questions: [boolean, Circumstance, string][] = [
    [true, 'quickBurial', 'We need a burial within a day or two'],
    [
      true,
      'investigation',
      `${places.diedIn === 'scotland' ? 'The procurator fiscal' : 'A coroner or other official'} is investigating the death`,
    ],
    [!relationship, 'partner', 'They were my partner or spouse'],
    [isPartner && ageMatters, 'pensionAge', 'I have reached State Pension age'],
    [!relationship || ['child', 'sibling', 'other'].includes(relationship), 'child', 'They were under 18'],
    [!relationship || relationship === 'baby', 'stillbirth', 'My baby was stillborn'],
  ];
  return questions.filter(([ask]) => ask).map(([, value, label]) => ({ value, label }));
}

export function Questions({
  checklist: { person, answers, save },
  onDone,
}: {
  checklist: ChecklistFor;
  onDone: () => void;
}): ReactNode {
  const name = person?.data.name || 'they';
  const [diedIn, setDiedIn] = useState(answers?.diedIn);
  const [livedElsewhere, setLivedElsewhere] = useState(answers?.livedIn !== answers?.diedIn);
  const [home, setHome] = useState(answers?.livedIn);
  const [chosen, setChosen] = useState(answers?.circumstances ?? []);
  const [onHome, setOnHome] = useState(!answers?.hiddenFromHome);
  const places = diedIn && { diedIn, livedIn: (livedElsewhere && home) || diedIn };
  const options = places ? worthAsking(person?.data, places, chosen) : [];

  const finish = useAction(async () => {
    if (!places) return;
    const ticked = chosen.filter((circumstance) => options.some(({ value }) => value === circumstance));
    const circumstances = new Set([...known(person?.data), ...ticked]);
    if (circumstances.has('stillbirth')) circumstances.add('child');
    await save({
      days: {},
      ...answers,
      ...places,
      circumstances: [...circumstances],
      hiddenFromHome: !onHome,
    });
    onDone();
  });

  return (
    <>
      <Choice chips label={`Where did ${name} die?`} options={PLACES} value={diedIn} onChange={setDiedIn} />
      {places && (
        <>
          <Checkbox
            label="They lived in a different country"
            value={livedElsewhere}
            onChange={setLivedElsewhere}
          />
          {livedElsewhere && (
            <Choice
              chips
              label={`Where did ${name} live?`}
              options={PLACES}
              value={home}
              onChange={setHome}
            />
          )}
          <MultiChoice
            label="Is any of this true?"
            hint="Leave them all if not, or if you don't know."
            options={options}
            value={chosen}
            onChange={setChosen}
          />
          {answers && (
            <Checkbox
              label="Keep this at the top of Home in the first weeks"
              value={onHome}
              onChange={setOnHome}
            />
          )}
          <Notice tone="danger" text={finish.error} />
          <Button kind="main" label="Show me the steps" busy={finish.busy} onPress={finish.run} />
        </>
      )}
    </>
  );
}
