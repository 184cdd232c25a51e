import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

export type ScrollIntoView = (targetRef: RefObject<View | null>) => void;

/** Null outside of a `FormScrollView`. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);
