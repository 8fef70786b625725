import { addDays } from '@grief/shared/dates';
import { newId } from '@grief/shared/ids';
import type { SampleFamily } from './family';

const NOTES = `Tom wanted no black, and no fuss.
Music going in: the brass band recording from Whitby.
David will read. Anna has the photographs.
Ashes to go to the allotment in spring, if the committee agrees.`;

async function seedFuneral({ margaret, anna, david, tom, spaceId }: SampleFamily): Promise<void> {
  const { funeral } = margaret.api;
  const after = (days: number): string => addDays(tom.deathDate, days);
  await funeral.updatePlan({
    spaceId,
    date: after(19),
    time: '11:30',
    venue: 'Lawnswood Crematorium, Otley Road, Leeds',
    officiant: 'Ruth Okafor',
    budget: 5500_00,
  });
  await funeral.saveNotes({ spaceId, notes: NOTES, notesVersion: 0 });

  const tasks = [
    ['Register the death', anna, 4, 'done'],
    ['Choose the music', margaret, 12, 'done'],
    ['Write the eulogy', david, 16, 'done'],
    ['Send thank-you cards', margaret, 66, 'doing'],
    ['Ask the allotment committee about the ashes', david, 70, 'todo'],
    ['Order the plaque for the bench', anna, 77, 'todo'],
  ] as const;
  for (const [title, who, days, status] of tasks)
    await funeral.createTask({ spaceId, id: newId(), title, assigneeId: who.id, due: after(days), status });

  const costs = [
    { title: 'Funeral director', quote: 2650_00, actual: 2780_00, paidBy: 'The estate' },
    { title: 'Cremation', quote: 1090_00, actual: 1090_00, paidBy: 'The estate' },
    { title: 'Flowers', quote: 180_00, actual: 164_50, paidBy: 'Anna', repaid: true },
    { title: 'Tea at the cricket club', actual: 420_00, paidBy: 'David' },
    { title: 'Plaque for the bench', quote: 240_00 },
  ];
  for (const cost of costs) await funeral.createCost({ spaceId, id: newId(), ...cost });
}

export async function seedSpace(family: SampleFamily): Promise<void> {
  const { margaret, anna, david, tom, spaceId } = family;
  const { spaces } = margaret.api;
  await spaces.create({ ...tom, id: spaceId, personId: tom.id });
  await anna.api.spaces.join(
    await spaces.createInvite({ spaceId, id: newId(), role: 'editor', forName: 'Anna' }),
  );
  await david.api.spaces.join(
    await spaces.createInvite({ spaceId, id: newId(), role: 'viewer', forName: 'David' }),
  );
  await spaces.createInvite({ spaceId, id: newId(), role: 'viewer', forName: "Tom's sister Jean" });
  await seedFuneral(family);
}
