import type { AiProgress } from '@grief/shared/contract/chat';
import { highestRisk, type Risk } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import { newId } from '@grief/shared/ids';
import type { Wording } from '@grief/shared/records/tribute-draft';
import { fromPlainText } from '@grief/shared/rich-text';
import { joinParagraphs, plainDraft } from '@grief/shared/tributes/plain-draft';
import { useEffect, useRef, useState } from 'react';
import { followAi } from '../../data/ai';
import { refusalOf } from '../../data/api';
import { useApi } from '../../data/app-services';
import type { OpenDraft } from '../../data/records/hooks';
import { useDevice } from '../../device/context';
import { replacing } from './tribute';

interface State {
  risk: Risk;
  /** While the AI is at work. */
  live?: { text: string; progress: AiProgress };
  /** Why the AI did not write the draft that it was asked for. */
  excuse?: string;
  /** Goes up whenever the editor is given other words. */
  edition: number;
}

export interface Drafting extends State {
  make(withAi: boolean): Promise<void>;
  stop(): void;
  show(wording: Wording): void;
}

/** Makes drafts from the answers. Whatever goes wrong, there is a draft at the end of it. */
export function useDrafting(draft: OpenDraft<'tributeDraft'>): Drafting {
  const api = useApi();
  const { network } = useDevice();
  const [state, setState] = useState<State>({ risk: 'none', edition: 0 });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort('left'), []);

  function show(wording: Wording, excuse?: string): void {
    draft.change(replacing(draft.value, wording));
    setState(({ risk, edition }) => ({ risk, excuse, edition: edition + 1 }));
  }

  async function make(withAi: boolean): Promise<void> {
    const { type, forBaby, answers, tone, targetWords } = draft.value;
    let made = { text: joinParagraphs(plainDraft(draft.value).map(({ text }) => text)), byAi: false };
    let live: State['live'] = { text: '', progress: { type: 'writing' } };
    let risk = screenText(Object.values(answers).join('\n'));
    let excuse = '';
    setState(({ edition }) => ({ edition, risk, live }));

    if (withAi) {
      const stop = (running.current = new AbortController());
      const brief = { id: newId(), type, forBaby, answers, tone, targetWords };
      await followAi(
        stop,
        (options) => api.tributes.draft(brief, options),
        (event) => {
          if (event.type === 'done') made = event;
          else if (event.type === 'screened') risk = highestRisk([risk, event.risk]);
          else if (event.type === 'draft') live = { text: event.text, progress: { type: 'writing' } };
          else live = { text: live?.text ?? '', progress: event };
          setState(({ edition }) => ({ edition, risk, live }));
        },
      ).catch((error: Error) => {
        excuse = refusalOf(error)
          ? error.message
          : network.isOnline()
            ? "The AI didn't finish."
            : "You're offline.";
      });
      if (stop.signal.reason === 'left') return;
    }
    const why =
      withAi && !made.byAi
        ? `${excuse} This draft is made from your own words, without the AI.`.trim()
        : undefined;
    show({ body: fromPlainText(made.text), byAi: made.byAi }, why);
  }

  return { ...state, make, show, stop: () => running.current?.abort() };
}
