export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const OWNER: readonly Role[] = ['owner'];
const EDITORS: readonly Role[] = ['owner', 'editor'];

const ALLOWED = {
  read: ROLES,
  leave: ROLES,
  addMemory: ROLES,
  editAnyMemory: EDITORS,
  editPlan: EDITORS,
  editMemorial: EDITORS,
  shareDocument: EDITORS,
  deleteAnyMemory: OWNER,
  publishMemorial: OWNER,
  manageMembers: OWNER,
  manageSpace: OWNER,
};
export type SpaceAction = keyof typeof ALLOWED;

/** The one table by which the app hides controls and the server refuses writes. */
export function can(role: Role, action: SpaceAction): boolean {
  return ALLOWED[action].includes(role);
}

export function whyNotAllowed(action: SpaceAction): string {
  return `Only ${can('editor', action) ? 'the owner and editors' : 'the owner'} of this space can do that.`;
}

/** Who gets a space when its owner goes: its longest-standing editor. */
export function heirOf<Member extends { role: Role; joinedAt: string }>(
  members: Member[],
): Member | undefined {
  return members
    .filter(({ role }) => role === 'editor')
    .sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt))[0];
}
