import { audioScreens } from './features/audio/screens';
import { breathingScreens } from './features/breathing/screens';
import { carePlanScreens } from './features/care-plan/screens';
import { chatScreens } from './features/chat/screens';
import { checkInScreens } from './features/check-in/screens';
import { checklistScreens } from './features/checklist/screens';
import { crisisScreens } from './features/crisis/screens';
import { familyScreens } from './features/family/screens';
import { finderScreens } from './features/finder/screens';
import { funeralScreens } from './features/funeral/screens';
import { hardDatesScreens } from './features/hard-dates/screens';
import { homeScreens } from './features/home/screens';
import { journalScreens } from './features/journal/screens';
import { lettersScreens } from './features/letters/screens';
import { memorialScreens } from './features/memorial/screens';
import { memoriesScreens } from './features/memories/screens';
import { onboardingScreens } from './features/onboarding/screens';
import { peopleScreens } from './features/people/screens';
import { premiumScreens } from './features/premium/screens';
import { readingScreens } from './features/reading/screens';
import { reflectScreens } from './features/reflect/screens';
import { settingsScreens } from './features/settings/screens';
import { signInScreens } from './features/sign-in/screens';
import { tributesScreens } from './features/tributes/screens';
import { vaultScreens } from './features/vault/screens';
import { firstScreens } from './first-screens';
import type { Screens } from './routes';

export const screens: Screens = {
  ...firstScreens,
  ...audioScreens,
  ...breathingScreens,
  ...carePlanScreens,
  ...chatScreens,
  ...checkInScreens,
  ...checklistScreens,
  ...crisisScreens,
  ...familyScreens,
  ...finderScreens,
  ...funeralScreens,
  ...hardDatesScreens,
  ...homeScreens,
  ...journalScreens,
  ...lettersScreens,
  ...memorialScreens,
  ...memoriesScreens,
  ...onboardingScreens,
  ...peopleScreens,
  ...premiumScreens,
  ...readingScreens,
  ...reflectScreens,
  ...settingsScreens,
  ...signInScreens,
  ...tributesScreens,
  ...vaultScreens,
};
