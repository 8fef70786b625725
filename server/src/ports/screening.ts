export type ScreeningPorts = object;
