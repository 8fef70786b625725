import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { JurisdictionGuide, Step, Steps } from '@grief/shared/checklist-content';
import { Day } from '@grief/shared/dates';
import { Prompts } from '@grief/shared/prompts';
import * as z from 'zod';
import { checkContent, CONTENT_DIR } from './content';

const Dialled = z.string().regex(/^[+*]?\d{2,15}$/, 'Write only what is dialled, without spaces.');

const Line = z
  .object({
    name: z.string().min(1),
    display: z.string().optional(),
    dial: Dialled.optional(),
    sms: z.object({ to: Dialled, keyword: z.string().optional() }).optional(),
    hours: z.string().optional(),
  })
  .refine(({ dial, display, sms }) => (dial ? display : sms), 'Give "dial" with "display", or "sms".');

const Helplines = z.object({
  checked: Day,
  directory: z.url(),
  countries: z.record(
    z.string().regex(/^[A-Z]{2}$/),
    z.object({
      name: z.string().min(1),
      emergency: z.array(Dialled).min(1),
      crisis: z.array(Line).min(1),
      bereavement: z.array(Line).optional(),
    }),
  ),
});

/** The checklist's other files are one jurisdiction each. */
const SHARED_STEPS: Record<string, z.ZodType> = {
  'everywhere.json': Step.array(),
  'united-kingdom.json': Steps,
};

function check(name: string, schema: z.ZodType): void {
  const file = join(CONTENT_DIR, name);
  checkContent(file, schema, () => JSON.parse(readFileSync(file, 'utf8')));
}

/** Checks the content that is built into the app, which the server never otherwise reads. */
export function checkAppContent(): void {
  check('helplines.json', Helplines);
  check('prompts.json', Prompts);
  for (const name of readdirSync(join(CONTENT_DIR, 'checklist'))) {
    if (name.endsWith('.json')) check(`checklist/${name}`, SHARED_STEPS[name] ?? JurisdictionGuide);
  }
}
