import { createContext } from 'react';

/** Whether animations run on the UI thread. An entry point without that driver provides false. */
export const NativeDriverContext = createContext(true);
