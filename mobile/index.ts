import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/createNativeServices';
import { createStore } from '@/app/createStore';
import { PhoneRouteMap } from '@/app/PhoneRouteMap';

const { store } = createStore(createNativeServices());

registerRootComponent(() => createElement(App, { store, RouteMap: PhoneRouteMap }));
