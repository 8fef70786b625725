import type { SampleFamily } from './family';

export const seedMemories: (family: SampleFamily) => Promise<void> = async () => {};
