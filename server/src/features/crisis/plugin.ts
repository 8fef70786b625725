import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';

export function crisisPlugin(http: FastifyInstance, { riskClassifier }: Services): void {
  http.addHook('onClose', async () => riskClassifier?.close?.());
}
