import type { SampleFamily } from './family';

export const seedWriting: (family: SampleFamily) => Promise<void> = async () => {};
