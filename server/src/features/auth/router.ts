import { changeEmail } from './change-email';
import { devices, signOutDevice } from './devices';
import { startEmail, verifyEmail } from './email-codes';
import { refresh } from './refresh';
import { signOut } from './sign-out';

export const auth = { startEmail, verifyEmail, refresh, signOut, changeEmail, devices, signOutDevice };
