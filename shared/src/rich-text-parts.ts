/**
 * Everything that an entry may contain. The phone's editor shows a blank page when it meets a node that
 * it does not know, so these two lists configure both editors as well as the schema.
 */
export const NODES = ['heading', 'bulletList', 'orderedList', 'listItem', 'blockquote', 'hardBreak'] as const;
export const MARKS = ['bold', 'italic'] as const;
