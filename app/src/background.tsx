import type { ReactNode } from 'react';
import { LiveUpdates } from './features/family/live-updates';
import { HardDateReminders } from './features/hard-dates/hard-date-reminders';
import { UploadRunner } from './features/memories/upload-runner';
import { PurchaseWatcher } from './features/premium/purchase-watcher';
import { ArticleKeeper } from './features/reading/article-keeper';
import { DailyReminder } from './features/settings/daily-reminder';
import { KeyGranter } from './features/vault/key-granter';

/** Work that goes on whichever screen is showing, for as long as someone is signed in. */
export function Background(): ReactNode {
  return (
    <>
      <LiveUpdates />
      <HardDateReminders />
      <UploadRunner />
      <PurchaseWatcher />
      <DailyReminder />
      <KeyGranter />
      <ArticleKeeper />
    </>
  );
}
