import type * as z from 'zod';
import { BreathingSession } from './breathing-session';
import { CarePlanItem } from './care-plan-item';
import { Checklist, ChecklistTick } from './checklist';
import { HardDate, HardDateChoices } from './hard-date';
import { Person } from './person';
import { TributeDraft } from './tribute-draft';
import { CheckIn, JournalEntry, Letter } from './writing';

/** Every kind of private record. When two edits collide, both are kept if the kind holds prose. */
export const KINDS = {
  person: { schema: Person, prose: false },
  checkIn: { schema: CheckIn, prose: false },
  journalEntry: { schema: JournalEntry, prose: true },
  letter: { schema: Letter, prose: true },
  tributeDraft: { schema: TributeDraft, prose: true },
  breathingSession: { schema: BreathingSession, prose: false },
  carePlanItem: { schema: CarePlanItem, prose: false },
  checklist: { schema: Checklist, prose: false },
  checklistTick: { schema: ChecklistTick, prose: false },
  hardDate: { schema: HardDate, prose: false },
  hardDateChoices: { schema: HardDateChoices, prose: false },
} as const;

export type Kind = keyof typeof KINDS;
export type DataOf<K extends Kind> = z.infer<(typeof KINDS)[K]['schema']>;
