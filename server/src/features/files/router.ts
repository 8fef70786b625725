import { signedIn } from '../../core/procedures';
import { admit } from './admit';
import { signUploadToken } from './upload-tokens';

export const files = {
  offer: signedIn.files.offer.handler(async ({ context, input }) => {
    const state = await admit(context.db, context.user.id, input);
    return { token: state === 'new' ? await signUploadToken(context, context.user.id, input) : null };
  }),
};
