import { ALLOWANCE_GIB } from '@grief/shared/contract/files';
import { formatSize } from '@grief/shared/vault/limits';
import { currentKeyOf } from '@grief/shared/vault/stored';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useUploads } from '../../data/uploads/hooks';
import { useVault } from '../../data/vault/hooks';
import { heldCurrentKey, isLocked, requestsToAnswer } from '../../data/vault/standing';
import type { VaultView } from '../../data/vault/view';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconBadge } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DocumentList } from './document-list';
import { FamilyNotices } from './family-notices';
import { LockedCard } from './locked-card';
import { QueuedCard } from './queued-card';
import { RequestCard } from './request-card';
import { DamagedDocuments, OlderDocuments } from './unopened-documents';
import { WithVault } from './with-vault';

const TITLE = 'Document vault';

export function VaultScreen(): ReactNode {
  return <WithVault title={TITLE}>{(view) => <Contents view={view} />}</WithVault>;
}

function Contents({ view }: { view: VaultView }): ReactNode {
  const { state, kept, stored } = view;
  const { uploads, retry, discard } = useUploads(useVault().uploads);
  const locked = isLocked(state, kept.keys);
  const requests = requestsToAnswer(state, kept.keys);
  const add = (
    <Button
      kind={requests.length > 0 ? 'outline' : 'main'}
      icon={Plus}
      label="Add a document"
      to={{ screen: 'VaultAdd' }}
    />
  );

  return (
    <Screen title={TITLE} intro="Only you, and the family you choose, can read what is kept here.">
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {locked ? (
        <LockedCard />
      ) : (
        state.spaces.map((space) => <FamilyNotices key={space.id} space={space} held={view.kept.keys} />)
      )}
      <OlderDocuments view={view} />
      <DamagedDocuments view={view} />
      {!locked && <RecoveryNotice view={view} />}

      {locked ? null : stored.length + uploads.length > 0 ? (
        add
      ) : (
        <EmptyState
          icon={FolderLock}
          title="Keep the papers in one place"
          text="The death certificate, the will, insurance letters: add a photo or a PDF, and it will be to hand when someone asks for it."
        >
          {add}
        </EmptyState>
      )}
      {uploads
        .filter(({ id }) => !stored.some((document) => document.id === id))
        .map((upload) => (
          <QueuedCard key={upload.id} upload={upload} retry={retry} discard={discard} />
        ))}
      <DocumentList view={view} />
      {!locked && <Foot view={view} />}
    </Screen>
  );
}

function RecoveryNotice({ view: { state, stored } }: { view: VaultView }): ReactNode {
  const key = currentKeyOf(state);
  const to = { screen: 'VaultRecovery' } as const;
  if (key && !key.sheet && stored.some(({ own }) => own?.keyId === key.id)) {
    return (
      <Notice
        icon={KeyRound}
        text="You need a new recovery sheet. An earlier one will not open these documents."
      >
        <Button label="Make a recovery sheet" to={to} />
      </Notice>
    );
  }
  return (
    <Notice
      icon={KeyRound}
      text={state.contactLost && 'The relative you chose can no longer help you unlock your vault.'}
    >
      <Button label="Choose a recovery contact" to={to} />
    </Notice>
  );
}

function Foot({ view: { state, kept, stored } }: { view: VaultView }): ReactNode {
  const { noun } = useDevice();
  const { colors } = useTheme();
  const used = stored.reduce((total, { own, sizeBytes }) => total + (own ? sizeBytes : 0), 0);
  return (
    <Stack style={{ marginTop: 8, paddingTop: 24, borderTopWidth: 1, borderColor: colors.line }}>
      {heldCurrentKey(state, kept.keys) && (
        <Row
          title={`If you lose this ${noun}`}
          hint="Your recovery sheet and contact"
          leading={<IconBadge glyph={KeyRound} />}
          to={{ screen: 'VaultRecovery' }}
        />
      )}
      <Text variant="small" color="textSoft">
        You have {ALLOWANCE_GIB} GB for documents and photos.
        {used > 0 && ` Your documents take ${formatSize(used)}.`}
      </Text>
    </Stack>
  );
}
