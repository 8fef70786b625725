import { v4, v5 } from 'uuid';

export function newId(): string {
  return v4();
}

/** The same id on every device, for a thing that a user has only one of. */
export function derivedId(parentId: string, name: string): string {
  return v5(name, parentId);
}
