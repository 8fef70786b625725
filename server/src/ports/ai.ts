export interface Turn {
  role: 'user' | 'assistant';
  text: string;
}

/** Put what changes least first: a model reads again only from the first word that differs from its last prompt. */
export interface Prompt {
  system: string;
  /** They alternate, starting with the user. */
  turns: Turn[];
}

export interface ModelRequest extends Prompt {
  maxTokens: number;
  temperature: number;
  /** Holds the output to this JSON Schema. */
  schema?: object;
}

export interface ChatModel {
  state(): 'ready' | 'starting' | 'unavailable';
  /** How many replies it can write at once. */
  slots: number;
  /** Streams text. An empty piece says that the model is still reading. Turns that do not fit are shortened. */
  reply(request: ModelRequest, signal: AbortSignal): AsyncIterable<string>;
  /** Reads a prompt ahead of time, so that a reply which continues it starts sooner. */
  preload(prompt: Prompt, signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

export interface AiPorts {
  chatModel: ChatModel | null;
}
