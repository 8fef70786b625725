import * as z from 'zod';

/** What a message suggests, from least to most pressing. */
export const Risk = z.enum(['none', 'suicideLoss', 'unclear', 'someoneElse', 'crisis', 'urgent']);
export type Risk = z.infer<typeof Risk>;

export type CardRisk = Extract<Risk, 'someoneElse' | 'crisis' | 'urgent'>;

export function showsCard(risk: Risk): risk is CardRisk {
  return risk === 'someoneElse' || risk === 'crisis' || risk === 'urgent';
}

export function highestRisk(risks: readonly Risk[]): Risk {
  return Risk.options.filter((risk) => risks.includes(risk)).pop() ?? 'none';
}

/** Written words, which go under the card and above anything that a model says. */
export const SUPPORT_WORDS: Record<Exclude<Risk, 'none'>, string> = {
  suicideLoss:
    "I'm so sorry. A death by suicide can leave questions and feelings that are hard to say to anyone. You can say them here.",
  unclear:
    'That sounds very hard to bear, so I want to ask you plainly. Are you having thoughts of ending your life? Whatever the answer is, you can say it here.',
  someoneElse:
    "That is a frightening thing to carry, and you're right to take it seriously. It is safe to ask them plainly whether they are thinking of suicide. Stay with them if you can. A helpline will guide you too, and if they are in danger now, call the emergency number.",
  crisis:
    "I'm glad you said it. This much pain is too heavy to carry alone, and you deserve a person with you in it. Please call or text a helpline now, or tell someone you trust what you have told me. You can keep writing here too.",
  urgent:
    'Your safety comes first. Please reach a person now: call the emergency number, or ask someone nearby to stay with you. If you have taken something or are hurt, call straight away. If there is anything you might use to hurt yourself, move away from it.',
};
