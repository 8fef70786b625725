// The classifier is small enough for a laptop, so development uses the real one.
export { screeningAdapters as devScreeningPorts } from '@grief/server/adapters/screening';
