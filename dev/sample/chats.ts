import type { SampleFamily } from './family';

export const seedChats: (family: SampleFamily) => Promise<void> = async () => {};
