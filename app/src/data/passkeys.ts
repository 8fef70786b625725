import { useDevice } from '../device/context';
import { PlainError, type Api } from './api';
import { useApi } from './app-services';
import { useAction, type Attempt } from './use-action';
import { useServerData, type ServerData } from './use-server-data';

interface Passkeys {
  list: ServerData<Awaited<ReturnType<Api['passkeys']['list']>>>;
  /** Null on a device that cannot make one. */
  add: Attempt<[]> | null;
}

export function usePasskeys(): Passkeys {
  const { passkeys, noun, toast } = useDevice();
  const api = useApi();
  const list = useServerData('passkeys', () => api.passkeys.list());

  const add = useAction(async () => {
    const made = await passkeys?.create(await api.passkeys.startAdding());
    if (made === 'exists') throw new PlainError(`This ${noun} already has a passkey for your account.`);
    if (!made || made === 'declined') throw new PlainError('No passkey was made. Email codes still work.');
    await api.passkeys.add(made);
    toast('Your passkey is ready for next time.');
    await list.mutate();
  });
  return { list, add: passkeys && add };
}
