import { startEmail, verifyEmail } from './email-codes';
import { refresh } from './refresh';
import { signOut } from './sign-out';

export const auth = { startEmail, verifyEmail, refresh, signOut };
