import type { ReactNode } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import { Loading } from './progress';

interface Props<T> {
  from: { data: T | undefined; error: string | undefined; gone: boolean; mutate: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows server data once there is some, and until then why there is none. */
export function Loaded<T>({ from: { data, error, gone, mutate }, children }: Props<T>): ReactNode {
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  return <Notice text={error}>{!gone && <Button label="Try again" onPress={mutate} />}</Notice>;
}
