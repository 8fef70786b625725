import { useEffect, type ReactNode } from 'react';
import { trimPhotos } from '../../data/photo-cache';
import { useResumeUploads } from '../../data/uploads/hooks';
import { PHOTO_UPLOADS, useEraseStrays } from '../../data/uploads/photos';
import { useUserData } from '../../data/user-data';
import { MEMORY_UPLOADS } from './uploads';

export function UploadRunner(): ReactNode {
  const { database } = useUserData();
  useResumeUploads(MEMORY_UPLOADS);
  useResumeUploads(PHOTO_UPLOADS);
  useEraseStrays();
  // If this fails, it is tried again the next time that the app opens.
  useEffect(() => void trimPhotos(database).catch(() => undefined), [database]);
  return null;
}
