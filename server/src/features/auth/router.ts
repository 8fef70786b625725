import { changeEmail, prove, startEmailChange } from './change-email';
import { devices, signOutDevice } from './devices';
import { startEmail, verifyEmail } from './email-codes';
import { refresh } from './refresh';
import { signOut } from './sign-out';

export const auth = {
  startEmail,
  verifyEmail,
  refresh,
  signOut,
  prove,
  startEmailChange,
  changeEmail,
  devices,
  signOutDevice,
};
