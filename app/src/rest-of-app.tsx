import type { Profile } from '@grief/shared/contract/profile';
import type { ReactNode } from 'react';
import { Background } from './background';
import { createLink } from './data/api-link';
import { UserDataProvider } from './data/user-data';
import { AppLock } from './features/app-lock/app-lock';
import { Navigation } from './navigation';
import { screens } from './screens';

function SignedIn({ profile }: { profile: Profile }): ReactNode {
  return (
    <UserDataProvider key={profile.id} profile={profile}>
      {profile.consented ? (
        <AppLock>
          <Navigation phase="ready" screens={screens} />
          <Background />
        </AppLock>
      ) : (
        <Navigation phase="onboarding" screens={screens} />
      )}
    </UserDataProvider>
  );
}

/**
 * What a browser fetches after its first screens. It is all one piece, because whatever two pieces share, Metro
 * moves into the first download, and zod alone would add half as much again to that.
 */
export const restOfApp = { screens, SignedIn, createLink };
