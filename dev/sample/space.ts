import type { SampleFamily } from './family';

export const seedSpace: (family: SampleFamily) => Promise<void> = async () => {};
