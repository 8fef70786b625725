import type { GuestRole } from '@grief/shared/contract/spaces';
import type { Role } from '@grief/shared/roles';
import type { Option } from '../../ui/choice';

export const ROLE_WORDS: Record<Role, { label: string; hint: string }> = {
  owner: {
    label: 'Owner',
    hint: 'Can do everything, including inviting people and publishing the memorial page.',
  },
  editor: { label: 'Editor', hint: 'Can add memories, change the funeral plan and draft the memorial page.' },
  viewer: { label: 'Viewer', hint: 'Can read everything in the space, and add memories.' },
};

export const GUEST_ROLES: Option<GuestRole>[] = [
  { value: 'editor', ...ROLE_WORDS.editor },
  { value: 'viewer', ...ROLE_WORDS.viewer },
];
