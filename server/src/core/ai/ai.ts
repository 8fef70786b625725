import type { BaseServices } from '../base-services';

export interface Ai {
  close(): Promise<void>;
}

export const createAi: (services: BaseServices) => Ai = () => ({ close: async () => {} });
