import { createContext, use } from 'react';
import type { Device } from './types';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return use(DeviceContext) as Device;
}
