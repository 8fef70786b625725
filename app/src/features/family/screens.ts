import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Family: undefined;
    NewSpace: undefined;
    /** Without a code, asks for one. */
    Join: { code?: string } | undefined;
    Space: { spaceId: string };
    SpaceDetails: { spaceId: string };
    Invite: { spaceId: string };
    Member: { spaceId: string; userId: string };
  }
}

export const familyScreens: Screens = {
  Family: {
    path: 'family',
    title: 'Family',
    load: async () => (await import('./family-screen')).FamilyScreen,
  },
  NewSpace: {
    path: 'family/new',
    title: 'Start a family space',
    load: async () => (await import('./details-screens')).NewSpaceScreen,
  },
  Join: {
    path: 'join/:code?',
    title: 'Join a family space',
    load: async () => (await import('./join-screen')).JoinScreen,
  },
  Space: {
    path: 'spaces/:spaceId',
    title: 'Family space',
    load: async () => (await import('./space-screen')).SpaceScreen,
  },
  SpaceDetails: {
    path: 'spaces/:spaceId/details',
    title: 'Name, dates and photo',
    load: async () => (await import('./details-screens')).SpaceDetailsScreen,
  },
  Invite: {
    path: 'spaces/:spaceId/invite',
    title: 'Invite someone',
    load: async () => (await import('./invite-screen')).InviteScreen,
  },
  Member: {
    path: 'spaces/:spaceId/members/:userId',
    title: 'Member',
    load: async () => (await import('./member-screen')).MemberScreen,
  },
};
