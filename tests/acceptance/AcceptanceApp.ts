import { act, fireEvent, screen } from '@testing-library/react-native';

import { RequestTracker } from '@dev/node/RequestTracker';
import { SEED_FLEET, SEED_PASSWORD } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

const CLOCK_STEP_MS = 1_000;

/** The rendered app, signed out, on a phone with metric units that talks to a `TestServer`. */
export class AcceptanceApp extends RenderedApp {
  private requests = new RequestTracker();

  constructor({ http }) {
    super({ driver: null });
    const { device, network } = this.services;
    device.locale = {
      languageTag: 'en-GB',
      regionCode: 'GB',
      uses24HourClock: true,
      timeZone: 'UTC',
    };
    this.services.http = {
      ...http,
      adapter: network.wrapAdapter(this.requests.wrapAdapter(http.adapter)),
    };
  }

  /** Stops the fake clock while a request is in flight, so the machine's speed changes no result. */
  async advanceTime(durationMs) {
    let remainingMs = durationMs;
    do {
      await act(async () => {
        await jest.advanceTimersByTimeAsync(Math.min(remainingMs, CLOCK_STEP_MS));
        await this.requests.waitUntilIdle();
      });
      remainingMs -= CLOCK_STEP_MS;
    } while (remainingMs > 0);
  }

  async signIn({ username }, password = SEED_PASSWORD) {
    fireEvent.changeText(screen.getByLabelText('Fleet ID'), SEED_FLEET.id);
    fireEvent.changeText(screen.getByLabelText('Username'), username);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await this.pressButton('Sign in');
  }
}
