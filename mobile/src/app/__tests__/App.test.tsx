import * as SplashScreen from 'expo-splash-screen';

import { RenderedApp } from '@tests/support/RenderedApp';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

it('keeps the splash screen while the stored session is being read', async () => {
  const app = new RenderedApp();
  jest.spyOn(app.services.tokenStorage, 'loadSession').mockReturnValue(new Promise(() => {}));

  await app.start();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen once the stored session is read', async () => {
  await new RenderedApp().start();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
