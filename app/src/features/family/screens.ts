import type { Screens } from '../../routes';
import { FamilyScreen } from './family-screen';
import { InviteScreen } from './invite-screen';
import { JoinScreen } from './join-screen';
import { MemberScreen } from './member-screen';
import { NewSpaceScreen } from './new-space-screen';
import { SpaceDetailsScreen } from './space-details-screen';
import { SpaceScreen } from './space-screen';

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
  Family: { path: 'family', title: 'Family', component: FamilyScreen },
  NewSpace: { path: 'family/new', title: 'Start a family space', component: NewSpaceScreen },
  Join: { path: 'join/:code?', title: 'Join a family space', component: JoinScreen },
  Space: { path: 'spaces/:spaceId', title: 'Family space', component: SpaceScreen },
  SpaceDetails: {
    path: 'spaces/:spaceId/details',
    title: 'Name, dates and photo',
    component: SpaceDetailsScreen,
  },
  Invite: { path: 'spaces/:spaceId/invite', title: 'Invite someone', component: InviteScreen },
  Member: { path: 'spaces/:spaceId/members/:userId', title: 'Member', component: MemberScreen },
};
