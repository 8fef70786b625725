import prompts from '@grief/content/prompts.json';
import { daysBetween } from '@grief/shared/dates';
import type { Prompt, ReflectCategory } from '@grief/shared/prompts';

const PROMPTS = prompts as Prompt[];

export const CHECK_IN_PROMPTS = PROMPTS.filter(({ kind }) => kind === 'checkin');

export function promptById(id: string | null | undefined): Prompt | undefined {
  return PROMPTS.find((prompt) => prompt.id === id);
}

export function reflectPrompts(category: ReflectCategory): Prompt[] {
  return PROMPTS.filter((prompt) => prompt.kind === 'reflect' && prompt.category === category);
}

export function promptsSuiting(emotion: string): Prompt[] {
  return PROMPTS.filter((prompt) => prompt.kind === 'reflect' && prompt.suits?.includes(emotion));
}

/** Takes prompts in turn, a day each, so that every device shows the same one. */
export function promptFor(day: string, from: Prompt[]): Prompt {
  return from.at(daysBetween('2000-01-01', day) % from.length) as Prompt;
}
