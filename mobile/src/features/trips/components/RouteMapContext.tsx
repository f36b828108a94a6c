import { createContext, type ComponentType } from 'react';

export const RouteMapContext = createContext<ComponentType>(() => null);
