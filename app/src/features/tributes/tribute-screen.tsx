import { useState, type ReactNode } from 'react';
import { mostRecentLoss, usePeople } from '../../data/people';
import type { OpenDraft } from '../../data/records/hooks';
import { Opened } from '../../data/records/opened';
import type { ScreenProps } from '../../routes';
import { LoadingScreen } from '../../ui/screen-boundary';
import { DraftPage } from './draft-page';
import { Questionnaire } from './questionnaire';
import { blankTribute, hasWords } from './tribute';
import { useDrafting } from './use-drafting';

export function TributeScreen({ route: { params } }: ScreenProps<'Tribute'>): ReactNode {
  const people = usePeople();
  if (!people) return <LoadingScreen />;
  const type = params?.type === 'eulogy' ? 'eulogy' : 'obituary';
  return (
    <Opened
      kind="tributeDraft"
      id={params?.id}
      blank={() => blankTribute(type, mostRecentLoss(people))}
      Editor={TributeEditor}
    />
  );
}

function TributeEditor({ draft }: { draft: OpenDraft<'tributeDraft'> }): ReactNode {
  const [asking, setAsking] = useState(!hasWords(draft.value) && draft.value.earlier.length === 0);
  const drafting = useDrafting(draft);
  if (asking) return <Questionnaire draft={draft} drafting={drafting} onDone={() => setAsking(false)} />;
  return <DraftPage draft={draft} drafting={drafting} onChangeAnswers={() => setAsking(true)} />;
}
