import { newId } from '@grief/shared/ids';
import type { DataOf, Kind } from '@grief/shared/records/kinds';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { useSignal } from '../signal';
import { useUserData } from '../user-data';
import { useDraft, type OpenDraft, type Start } from './hooks';
import { SyncNotice } from './sync-notice';
import type { SyncStatus } from './syncer';

interface Props<K extends Kind> {
  kind: K;
  Editor: ComponentType<{ draft: OpenDraft<K> }>;
}

/** Gives `Editor` a draft of the record in the screen's `id` parameter, or of a `blank` one if there is none. */
export function Opened<K extends Kind>({
  id,
  blank,
  kind,
  Editor,
}: Props<K> & { id: string | undefined; blank: () => DataOf<K> }): ReactNode {
  const { noun } = useDevice();
  const { records, syncer } = useUserData();
  const status = useSignal(syncer.status);
  const [from, setFrom] = useState((): Start<K> | undefined =>
    id ? records.peek(kind)?.find((record) => record.id === id) : { id: newId(), revs: [], data: blank() },
  );
  const [lastLook, setLastLook] = useState<SyncStatus>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    if (from || !id) return;
    records.glance(kind, [id]).then((found) => {
      setFrom((earlier) => earlier ?? found.find((record) => record.id === id));
      setLastLook(status);
    }, setFailure);
  }, [records, kind, id, from, status]);

  if (failure) throw failure;
  if (from) return <Drafted kind={kind} from={from} Editor={Editor} />;
  if (!lastLook) return <LoadingScreen />;
  const words = lastLook.caughtUp
    ? { title: "This isn't here", intro: 'It may have been deleted, or written in another account.' }
    : { title: `This isn't on this ${noun} yet`, intro: 'It will open as soon as it arrives.' };
  return (
    <Screen {...words}>
      <SyncNotice />
    </Screen>
  );
}

function Drafted<K extends Kind>({ kind, from, Editor }: Props<K> & { from: Start<K> }): ReactNode {
  const draft = useDraft(kind, from);
  const { setParams } = useNavigation<NavigationProp<ParamListBase>>();
  const [addressed, setAddressed] = useState(from.revs.length > 0 ? from.id : undefined);

  // Once a new record is stored its id goes in the address, so that reloading the page opens it again.
  useEffect(() => {
    if (draft.status !== 'saved' || addressed === draft.id) return;
    setAddressed(draft.id);
    setParams({ id: draft.id });
  }, [draft.status, draft.id, addressed, setParams]);

  return <Editor draft={draft} />;
}
