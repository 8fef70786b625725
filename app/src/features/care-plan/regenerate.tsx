import type { Situation } from '@grief/shared/care-plan';
import { addDays, localDay } from '@grief/shared/dates';
import { newId } from '@grief/shared/ids';
import { EMOTIONS } from '@grief/shared/prompts';
import type { CarePlanItem } from '@grief/shared/records/care-plan-item';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { describeProgress, followAi, useAiAllowed } from '../../data/ai';
import { useApi } from '../../data/app-services';
import type { CarePlan, Item } from '../../data/care-plan';
import type { RecordStore } from '../../data/records/store';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

async function recentFeelings(records: RecordStore): Promise<Pick<Situation, 'moods' | 'emotions'>> {
  const since = addDays(localDay(), -7);
  const recent = (await records.list('checkIn'))
    .map(({ data }) => data)
    .filter(({ date }) => date > since)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .slice(-7);
  return {
    moods: recent.map(({ mood }) => mood),
    emotions: EMOTIONS.filter((emotion) => recent.some(({ emotions }) => emotions.includes(emotion))),
  };
}

/** Swaps the suggestions that are still open. What the user added or finished stays. */
function swap(
  { items, suggest, change }: CarePlan,
  situation: Situation,
  preferred: string[],
): Promise<void> {
  const open = items.filter(({ data }) => data.source === 'generated' && !data.done);
  const suggested = suggest(situation, preferred);
  const isIn = (list: Item[], item: Item): boolean => list.some(({ id }) => id === item.id);
  return change([
    ...suggested.filter((item) => !isIn(items, item)).map((item): [Item, CarePlanItem] => [item, item.data]),
    ...open.filter((item) => !isIn(suggested, item)).map((item): [Item, null] => [item, null]),
  ]);
}

export function Regenerate({ plan }: { plan: CarePlan }): ReactNode {
  const api = useApi();
  const aiAllowed = useAiAllowed();
  const { records } = useUserData();
  const [status, setStatus] = useState<string>();
  // Something may be ticked while the AI is choosing. If the screen is left, the plan stays as it is.
  const latest = useRef<CarePlan>(undefined);
  useEffect(() => {
    latest.current = plan;
    return () => void (latest.current = undefined);
  });

  const asking = useRef<AbortController>(undefined);
  useEffect(() => () => asking.current?.abort(), []);

  const regenerate = useAction(async () => {
    const situation = {
      ...plan.situation,
      ...(await recentFeelings(records)),
      had: plan.items.flatMap(({ data }) => data.suggestionId ?? []),
    };
    let preferred: string[] = [];
    if (aiAllowed) {
      asking.current = new AbortController();
      // Offline, over the limit or without a model, the rules that made the first week choose instead.
      await followAi(
        asking.current,
        (options) => api.carePlan.suggest({ id: newId(), ...situation }, options),
        (event) => {
          if (event.type === 'chosen') preferred = event.suggestionIds;
          else setStatus(describeProgress(event));
        },
      ).catch(() => undefined);
    }
    if (latest.current) await swap(latest.current, situation, preferred);
    setStatus(
      preferred.length > 0
        ? `The AI chose these new suggestions${situation.moods.length > 0 ? ', with your recent check-ins in mind' : ''}.`
        : 'Here are some new suggestions, chosen without the AI.',
    );
  });

  return (
    <>
      <Notice tone={regenerate.error ? 'danger' : undefined} text={regenerate.error ?? status} />
      <Button
        kind="quiet"
        icon={RefreshCw}
        label="Suggest different things"
        busy={regenerate.busy}
        onPress={regenerate.run}
      />
    </>
  );
}
