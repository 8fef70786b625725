import type { BaseServices } from './base-services';

export interface Events {
  close(): Promise<void>;
}

export const createEvents: (services: BaseServices) => Promise<Events> = async () => ({
  close: async () => {},
});
