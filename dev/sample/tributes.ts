import { addDays, formatDay } from '@grief/shared/dates';
import type { TributeBrief, TributeDraft } from '@grief/shared/records/tribute-draft';
import { fromPlainText } from '@grief/shared/rich-text';
import { joinParagraphs, plainDraft } from '@grief/shared/tributes/plain-draft';
import type { SampleFamily } from './family';

export const ABOUT_TOM: TributeBrief['answers'] = {
  name: 'Tom',
  age: '75',
  home: 'Leeds',
  speaker: 'his wife, Margaret',
  life: 'He was born in Hunslet, the youngest of four, and left school at 15. He drove buses for 31 years, mostly the number 56, and knew his regulars by name. We met at a dance in 1974. He stood on my foot and then walked me home to say sorry.',
  traits: 'patient, stubborn, quietly funny',
  loves: 'his allotment, brass bands, and a strong cup of tea',
  story:
    'One winter he found a lady at the terminus who had missed her stop and was frightened. He drove her to her own front door in the bus. He got a written warning for it, and he had the warning framed.',
  secondStory:
    'When Anna was small she wanted a pony. He built her one out of a sawhorse and a mop, and every night for a year he went out to the shed to say goodnight to it, because she was watching from the window.',
  thirdStory:
    'He grew far more runner beans than anyone could eat. He used to leave bags of them on doorsteps early in the morning and deny all knowledge. Half the street thought it was the vicar. In the hospice he was still asking whether anybody had thought to water them.',
  leaves:
    'He taught us to turn up. If you were moving house or waiting for results, he did not ask if you wanted company. He was just there, with a flask. I see it in David now, and I am trying to learn it myself.',
  goodbye: 'Goodnight, Tom. I will see to the beans.',
  family: 'his wife Margaret, and their children Anna and David',
  donations: 'the hospice',
};

export async function seedTributes({ margaret, tom }: SampleFamily): Promise<void> {
  function tribute(
    type: TributeBrief['type'],
    targetWords: number,
    daysAfter: number,
  ): { data: TributeDraft } {
    const brief = {
      type,
      targetWords,
      forBaby: false,
      tone: 'warm',
      answers: { ...ABOUT_TOM, died: formatDay(tom.deathDate, undefined, 'en-GB') },
    } as const;
    const body = fromPlainText(joinParagraphs(plainDraft(brief).map(({ text }) => text)));
    return {
      data: {
        ...brief,
        body,
        byAi: false,
        earlier: [],
        personId: tom.id,
        createdAt: `${addDays(tom.deathDate, daysAfter)}T15:00:00.000Z`,
      },
    };
  }
  await margaret.save('tributeDraft', [tribute('obituary', 200, 3), tribute('eulogy', 360, 8)]);
}
