import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createStore } from '@/app/createStore';
import { NativeDriverContext } from '@/components/ui';
import { SvgRouteMap } from '@/features/trips/components/SvgRouteMap';

import { SimulatorPanel } from '../simulator/components/SimulatorPanel';
import { FakePhone } from '../simulator/FakePhone';
import { Simulator } from '../simulator/Simulator';
import { createPreviewServices } from './createPreviewServices';
import { OutputToast } from './OutputToast';
import { PreviewLayout } from './PreviewLayout';
import { waitForOtherTabs } from './waitForOtherTabs';

function startPreview(): void {
  const phone = new FakePhone();
  const simulator = new Simulator(localStorage, phone);
  const services = createPreviewServices(simulator, phone);
  const { store } = createStore(services);
  simulator.start();

  // For the browser's console.
  Object.assign(window, { cabsight: { services, simulator, store } });

  registerRootComponent(() => (
    <PreviewLayout
      app={
        <>
          <NativeDriverContext value={false}>
            <App store={store} RouteMap={SvgRouteMap} />
          </NativeDriverContext>
          <OutputToast label="a phone would open" outputs={phone.device.openedUrls} />
          <OutputToast label="a phone would share" outputs={phone.device.sharedTexts} />
        </>
      }
      panel={<SimulatorPanel simulator={simulator} store={store} />}
    />
  ));
}

waitForOtherTabs().then(startPreview);
