import { plainSummary, templateOf } from '@grief/server/features/chat/templates';
import { newId } from '@grief/shared/ids';
import type { SampleFamily } from './family';

interface SampleThread {
  daysAgo: number;
  session?: string;
  exchanges: [said: string, reply: string][];
}

const THREADS: SampleThread[] = [
  {
    daysAgo: 41,
    exchanges: [
      [
        'I made two cups of tea again this morning.',
        'Your hands still know the morning the way it was. What happened when you saw the second cup?',
      ],
      [
        'I drank both. It felt wrong to pour his away.',
        "It makes sense that you couldn't pour it away. There is no hurry to stop making it.",
      ],
    ],
  },
  {
    daysAgo: 19,
    session: 'a-hard-moment',
    exchanges: [
      [
        'I found his reading glasses down the side of the chair.',
        'Such a small thing, and it came with no warning.',
      ],
      [
        'In my throat, mostly.',
        'It has gathered in your throat. It can stay there a moment while you breathe.',
      ],
      ['Ringing Anna. She lets me go quiet.', 'With Anna, you do not have to fill the silence.'],
      ['Put my coat on and walk to the postbox.', 'As far as the postbox is enough for one hour.'],
    ],
  },
  {
    daysAgo: 3,
    exchanges: [
      [
        'I laughed at something on the radio and then felt dreadful.',
        'A laugh, and then guilt close behind it. What did the dreadful feeling say?',
      ],
      [
        'That I had forgotten Tom for a minute.',
        'A minute of rest from missing him is not the same as forgetting him.',
      ],
    ],
  },
];

/** Written straight to the tables, so that they are in the past and need no model. */
export async function seedChats({ server, margaret }: SampleFamily): Promise<void> {
  const { db } = server.services;
  for (const { daysAgo, session, exchanges } of THREADS) {
    const [threadId, createdAt, template] = [
      newId(),
      new Date(Date.now() - daysAgo * 86_400_000),
      templateOf(session),
    ];
    const messages = exchanges.flat().map((text, position) => ({
      id: newId(),
      threadId,
      position,
      text,
      createdAt,
      role: position % 2 ? ('assistant' as const) : ('user' as const),
      status: 'sent' as const,
      risk: 'none' as const,
      stepIndex: template ? Math.floor(position / 2) : 0,
    }));
    const answers = messages.filter(({ role }) => role === 'user');
    await db
      .insertInto('chatThreads')
      .values({
        id: threadId,
        userId: margaret.id,
        title: template?.title ?? answers[0]?.text ?? '',
        sessionTemplateId: session,
        stepIndex: template ? exchanges.length : 0,
        summary: template && plainSummary(template, answers),
        createdAt,
        updatedAt: createdAt,
      })
      .execute();
    await db.insertInto('chatMessages').values(messages).execute();
  }
}
