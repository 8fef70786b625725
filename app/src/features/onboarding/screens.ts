import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Onboarding: undefined;
    OnboardingQuestion: { step: string };
  }
}

export const onboardingScreens: Screens = {
  Onboarding: {
    path: 'start',
    title: 'Before we begin',
    phase: 'onboarding',
    load: async () => (await import('./consent-screen')).ConsentScreen,
  },
  OnboardingQuestion: {
    path: 'start/:step',
    title: 'Getting started',
    phase: 'onboarding',
    load: async () => (await import('./question-screen')).QuestionScreen,
  },
};
