import { isSharedWith, type StoredDocument, type VaultState } from '@grief/shared/vault/stored';

/** Without case or accents, for comparing. */
export function folded(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A folder exists for as long as a document is in it. */
export function foldersOf(documents: { folder: string }[]): string[] {
  return [...new Set(documents.map(({ folder }) => folder))].sort((a, b) => a.localeCompare(b));
}

export function readersOf(document: StoredDocument, { spaces }: VaultState): string {
  const { own, ownerName, shares } = document;
  if (!own) return `Shared by ${ownerName}`;
  const titles = spaces.filter(({ id }) => isSharedWith(document, id)).map(({ title }) => title);
  const where = spaces.length === 1 ? 'with your family' : `in ${titles.join(' and ')}`;
  const readers = titles.length > 0 ? `Shared ${where}` : 'Only you can see it';
  return shares.some(({ lapsed }) => lapsed) ? `${readers}. It needs sharing again` : readers;
}
