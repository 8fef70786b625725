import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSWRConfig } from 'swr';
import { useApi, useOnline } from '../../data/app-services';
import { isStale, spreadNews, useHints, type News } from '../../data/live';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { followEvents } from './follow-events';
import { useForgetDeparted } from './forget-departed';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * The device's one event stream. A browser allows a site only six connections, so one tab holds the stream and
 * tells the rest. A hidden tab may be frozen at any moment, so it gives up its turn.
 */
export function LiveUpdates(): ReactNode {
  const api = useApi();
  const { tabs } = useDevice();
  const { mutate } = useSWRConfig();
  const channel = `live:${useProfile().id}`;
  const online = useOnline();
  const showing = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

  useForgetDeparted();
  useHints((news) => void mutate((key) => typeof key === 'string' && isStale(key, news)));

  useEffect(() => tabs?.listen(channel, spreadNews), [tabs, channel]);

  useEffect(() => {
    if (!online || !showing) return;
    const stopping = new AbortController();
    function hear(news: News): void {
      spreadNews(news);
      tabs?.tell(channel, news);
    }
    const follow = (): Promise<void> => followEvents(api, hear, stopping.signal);
    void (tabs?.takeTurn(channel, follow) ?? follow());
    return () => stopping.abort();
  }, [api, tabs, channel, online, showing]);

  return null;
}
