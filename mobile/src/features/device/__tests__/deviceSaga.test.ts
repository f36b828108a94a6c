import { TestApp } from '@tests/support/TestApp';

import { selectLocale } from '../deviceSlice';

it('follows a change of time zone within a minute', async () => {
  const app = await new TestApp().start();
  const { device } = app.services;

  device.locale = { ...device.locale, timeZone: 'America/Denver' };
  await app.advanceTime(60_000);

  expect(app.selectState(selectLocale).timeZone).toBe('America/Denver');
});

it('keeps the same locale object while the settings are unchanged', async () => {
  const app = await new TestApp().start();
  const initialLocale = app.selectState(selectLocale);

  await app.advanceTime(60_000);

  expect(app.selectState(selectLocale)).toBe(initialLocale);
});
