import { newId } from '@grief/shared/ids';
import type { BreathingSession } from '@grief/shared/records/breathing-session';
import { useRef, useState } from 'react';
import { useSessionState } from '../../data/app-services';
import type { Version } from '../../data/records/changes';
import { useUserData } from '../../data/user-data';
import type { Plan } from './patterns';

interface SessionRecord {
  begin(plan: Plan): void;
  complete(): void;
  failed: boolean;
}

/**
 * A session is stored as it begins, so that closing the app halfway still leaves a true record.
 * Nothing is stored for someone who is signed out or has not consented.
 */
export function useSessionRecord(): SessionRecord {
  const consented = useSessionState().profile?.consented;
  const userData = useUserData();
  const begun = useRef<{ session: BreathingSession; saved: Promise<Version> }>(null);
  const [failed, setFailed] = useState(false);

  function save(from: Version, session: BreathingSession): Promise<Version> {
    setFailed(false);
    return userData.records.save('breathingSession', from, session).catch(() => {
      setFailed(true);
      return from;
    });
  }

  return {
    failed,
    begin(plan) {
      if (!consented) return;
      const session = { ...plan, completed: false, at: new Date().toISOString() };
      begun.current = { session, saved: save({ id: newId(), revs: [] }, session) };
    },
    complete() {
      if (!begun.current) return;
      const { session, saved } = begun.current;
      void saved.then((version) => save(version, { ...session, completed: true }));
    },
  };
}
