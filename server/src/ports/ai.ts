export type AiPorts = object;
