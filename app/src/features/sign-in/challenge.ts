import { useApi, usePreference } from '../../data/app-services';
import { patiently } from './use-step';

const HOUR_MS = 3_600_000;

interface Challenge {
  challengeId: string;
  email: string;
  sentAt: number;
}

interface Challenging {
  challenge: Challenge | null;
  sendCode(email: string): Promise<void>;
  forget(): void;
}

/** The code that is on its way. It is remembered, because people leave the app to read their email. */
export function useChallenge(): Challenging {
  const api = useApi();
  const [challenge, setChallenge] = usePreference<Challenge | null>('challenge', null);
  // Kept for longer than the code works, so that a slow typist is offered a new one instead of starting over.
  const recent = challenge !== null && Date.now() - challenge.sentAt < HOUR_MS;
  return {
    challenge: recent ? challenge : null,
    sendCode: async (email) =>
      setChallenge({ ...(await api.auth.startEmail({ email }, patiently())), email, sentAt: Date.now() }),
    forget: () => setChallenge(undefined),
  };
}
