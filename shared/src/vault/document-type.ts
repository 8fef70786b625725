export const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
} as const;
export type DocumentType = keyof typeof MIME_TYPES;
