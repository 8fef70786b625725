import type { Tabs } from '../types';

const channel = new BroadcastChannel('tabs');

export const tabs: Tabs = {
  tell: (topic, message) => channel.postMessage({ topic, message }),
  listen(topic, hear) {
    function onMessage({ data }: MessageEvent): void {
      if (data.topic === topic) hear(data.message);
    }
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
  takeTurn: async (name, work) => navigator.locks.request(name, work),
};
