import type { Logger } from 'pino';
import type { Config } from '../config';
import type { AiPorts } from '../ports/ai';
import { localModel } from './chat-model/local-model';
import { modelServer } from './chat-model/model-server';

export function aiAdapters(config: Config, log: Logger): AiPorts {
  if (config.CHAT_MODEL === 'off') return { chatModel: null };
  const url = config.CHAT_SERVER_URL;
  return { chatModel: url ? modelServer(url, config) : localModel(config, log) };
}
