import { createContext, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** The scroll view of the `Screen` around a control, for one that has to bring itself into view. */
export const PageScrollContext = createContext<RefObject<ScrollView | null> | null>(null);
