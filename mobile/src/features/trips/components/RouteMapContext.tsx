import { createContext, type ComponentType } from 'react';

import type { RouteMapProps } from './routeMapProps';
import { SvgRouteMap } from './SvgRouteMap';

/** The map component that the entry point chose. */
export const RouteMapContext = createContext<ComponentType<RouteMapProps>>(SvgRouteMap);
