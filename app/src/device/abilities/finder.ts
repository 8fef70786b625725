import type { Point } from '@grief/shared/distance';
import type { ComponentType } from 'react';

export interface Pin extends Point {
  /** The number that it has in the list. */
  number: number;
  name: string;
}

export interface PinMapProps {
  styleUrl: string;
  /** West, south, east and north. */
  bounds: [number, number, number, number];
  pins: Pin[];
  onPress(pin: Pin): void;
  onFail(): void;
}

export interface FinderAbilities {
  /** Roughly where the device is. Null if the user or the device will not say. */
  locate(): Promise<Point | null>;
  /** Fills its parent. It reads its props once. */
  PinMap: ComponentType<PinMapProps>;
  /** Addresses that open the device's maps app. */
  mapLinks: { directions(to: Point): string; search(words: string): string };
}
