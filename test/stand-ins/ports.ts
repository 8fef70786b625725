import { appendFile } from 'node:fs/promises';
import { accountStandIns } from './accounts';
import { aiStandIns } from './ai';
import { screeningStandIns } from './screening';

/** A clock that runs, and can be put forward. */
function testClock() {
  let ahead = 0;
  return { now: () => new Date(Date.now() + ahead), advance: (ms) => void (ahead += ms) };
}

/** Mail goes to a file, so that a test can read it whichever process sent it. */
export function standInPorts(mailFile) {
  return {
    mailer: { send: (mail) => appendFile(mailFile, `${JSON.stringify(mail)}\n`) },
    clock: testClock(),
    ...aiStandIns(),
    ...screeningStandIns(),
    ...accountStandIns(),
    spareDirectory: null,
  };
}
