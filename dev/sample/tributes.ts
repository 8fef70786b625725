import type { SampleFamily } from './family';

export const seedTributes: (family: SampleFamily) => Promise<void> = async () => {};
