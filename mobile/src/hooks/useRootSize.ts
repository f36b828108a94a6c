import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Null until the root view has been laid out. */
export const RootSizeContext = createContext<Size | null>(null);

/** The size of the app's root view, which may be smaller than the window. */
export function useRootSize(): Size {
  const windowSize = useWindowDimensions();
  return useContext(RootSizeContext) ?? windowSize;
}
