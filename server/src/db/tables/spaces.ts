import type { Task } from '@grief/shared/contract/funeral';
import type { GuestRole, InviteStatus } from '@grief/shared/contract/spaces';
import type { Role } from '@grief/shared/roles';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns';

export interface SpaceTables {
  spaces: {
    id: string;
    /** Empty unless the owner chose one: see `usualTitle`. */
    title: Generated<string>;
    personId: string | null;
    name: Generated<string>;
    birthDate: string | null;
    deathDate: string | null;
    photoId: string | null;
    createdAt: Timestamp;
  };
  memberships: {
    spaceId: string;
    userId: string;
    role: Role;
    joinedAt: Timestamp;
    /** These two, and an invitation's `vouchedBy`, are explained in the vault's migration. */
    trusted: boolean;
    vouchedBy: string | null;
  };
  invites: {
    spaceId: string;
    id: string;
    code: string;
    role: GuestRole;
    forName: Generated<string>;
    status: Generated<Exclude<InviteStatus, 'expired'>>;
    expiresAt: Timestamp;
    createdBy: string | null;
    usedBy: string | null;
    vouchedBy: string | null;
  };
  /** Every space has one from the start. */
  funeralPlans: {
    spaceId: string;
    date: string | null;
    time: string | null;
    timeZone: string;
    venue: Generated<string>;
    officiant: Generated<string>;
    budget: number | null;
    currency: string | null;
    notes: Generated<string>;
    notesVersion: Generated<number>;
  };
  funeralTasks: {
    spaceId: string;
    id: string;
    title: string;
    assigneeId: string | null;
    due: string | null;
    status: Generated<Task['status']>;
    order: number;
  };
  funeralCosts: {
    spaceId: string;
    id: string;
    title: string;
    quote: number | null;
    actual: number | null;
    paidBy: Generated<string>;
    repaid: Generated<boolean>;
    order: number;
  };
}
