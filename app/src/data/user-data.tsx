import type { Profile } from '@grief/shared/contract/profile';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { LocalDatabase } from '../device/abilities/database';
import { useDevice } from '../device/context';
import type { Device } from '../device/types';
import { useSession } from './app-services';
import { onForeground } from './foreground';
import { deviceTimeZone } from './locale';
import { createRecordStore, type RecordStore } from './records/store';
import { createSyncer, type Syncer } from './records/syncer';
import { ServerCache } from './server-cache';
import type { Session } from './session';

/** What the app holds for the one user who is signed in. */
export interface UserData {
  database: LocalDatabase;
  records: RecordStore;
  syncer: Syncer;
}

function openUserData(device: Device, session: Session, userId: string): UserData {
  const database = device.openDatabase(userId);
  const records = createRecordStore(userId, database, device.tabs);
  const syncer = createSyncer(records, device, (request) =>
    session.api.sync({ ...request, userId }, { signal: AbortSignal.timeout(120_000) }),
  );
  return { database, records, syncer };
}

const UserDataContext = createContext<UserData | null>(null);
const ProfileContext = createContext<Profile | null>(null);

export function useUserData(): UserData {
  return use(UserDataContext) as UserData;
}

export function useProfile(): Profile {
  return use(ProfileContext) as Profile;
}

/** Keyed by the user's id, so that nothing of one user's reaches the screens of the next. */
export function UserDataProvider({
  profile,
  children,
}: {
  profile: Profile;
  children: ReactNode;
}): ReactNode {
  const device = useDevice();
  const session = useSession();
  const [data] = useState(() => openUserData(device, session, profile.id));
  const { network } = device;

  useEffect(() => {
    if (!profile.consented) return;
    function catchUp(): void {
      void data.syncer.syncNow();
      session.api.profile.update({ timeZone: deviceTimeZone() }).then(session.setProfile, () => undefined);
    }
    const stops = [data.syncer.start(), onForeground(catchUp), network.subscribe(catchUp)];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [profile.consented, data, session, network]);

  return (
    <UserDataContext value={data}>
      <ProfileContext value={profile}>
        <ServerCache>{children}</ServerCache>
      </ProfileContext>
    </UserDataContext>
  );
}
