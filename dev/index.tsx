import 'expo-sqlite/localStorage/install';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/createNativeServices';
import { createStore } from '@/app/createStore';
import { PhoneRouteMap } from '@/app/PhoneRouteMap';

import { SimulatorDrawer } from './simulator/components/SimulatorDrawer';
import { SimulatorPanel } from './simulator/components/SimulatorPanel';
import { Simulator } from './simulator/Simulator';

const simulator = new Simulator(localStorage, null);
const nativeServices = createNativeServices();
// Android's foreground service throws unless the real Bluetooth permission is granted.
const gateway = Object.assign(simulator.gateway, { permission: nativeServices.gateway.permission });
const { store } = createStore({ ...nativeServices, gateway, push: simulator.push });
simulator.start();

registerRootComponent(() => (
  <>
    <App store={store} RouteMap={PhoneRouteMap} />
    <SimulatorDrawer>
      <SimulatorPanel simulator={simulator} store={store} />
    </SimulatorDrawer>
  </>
));
