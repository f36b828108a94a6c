import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { appConfig } from '@/app/appConfig';
import { createNativeServices } from '@/app/createNativeServices';
import { createStore } from '@/app/createStore';
import { NativeRouteMap } from '@/features/trips/components/NativeRouteMap';
import { SvgRouteMap } from '@/features/trips/components/SvgRouteMap';

const { store } = createStore(createNativeServices());

// Google Maps crashes the app if it mounts without a key.
const RouteMap = appConfig.hasMapsKey ? NativeRouteMap : SvgRouteMap;

registerRootComponent(() => createElement(App, { store, RouteMap }));
