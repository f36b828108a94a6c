import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { SvgRouteMap } from '@/features/trips/components/SvgRouteMap';

import { TestApp } from './TestApp';

/** A `TestApp` with the real `App` mounted. Query it through Testing Library's `screen`. */
export class RenderedApp extends TestApp {
  async start(sagaMonitor?) {
    this.services.device.platform = Platform.OS;
    await super.start(sagaMonitor);
    render(<App store={this.runtime.store} RouteMap={SvgRouteMap} />);
    await this.advanceTime(0);
    return this;
  }

  async restart() {
    screen.unmount();
    await super.restart();
  }

  async advanceTime(durationMs) {
    await act(() => super.advanceTime(durationMs));
  }

  async dispatch(action) {
    await act(() => super.dispatch(action));
  }

  async sendFrame(fields) {
    await act(() => super.sendFrame(fields));
  }

  /** Runs `change`, which makes a fake service emit an event, and renders the result. */
  async changeServices(change) {
    await act(async () => change(this.services));
    await this.advanceTime(0);
  }

  async pressElement(element) {
    fireEvent.press(element);
    await this.advanceTime(0);
  }

  async pressButton(name) {
    await this.pressElement(screen.getByRole('button', { name }));
  }

  async openTab(name) {
    // React Navigation gives a tab the role `button` on iOS.
    const role = Platform.OS === 'ios' ? 'button' : 'tab';
    await this.pressElement(
      screen.getAllByRole(role, { name: new RegExp(`^${name}(,|$)`) }).at(-1),
    );
  }
}
