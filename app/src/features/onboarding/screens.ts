import type { Screens } from '../../routes';
import { ConsentScreen } from './consent-screen';
import { QuestionScreen } from './question-screen';

declare module '../../routes' {
  interface Routes {
    Onboarding: undefined;
    OnboardingQuestion: { step: string };
  }
}

export const onboardingScreens: Screens = {
  Onboarding: { path: 'start', title: 'Before we begin', phase: 'onboarding', component: ConsentScreen },
  OnboardingQuestion: {
    path: 'start/:step',
    title: 'Getting started',
    phase: 'onboarding',
    component: QuestionScreen,
  },
};
