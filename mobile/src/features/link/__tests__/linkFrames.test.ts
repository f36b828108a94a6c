import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { TestApp } from '@tests/support/TestApp';

it('passes a frame from the assigned gateway to the store', async () => {
  const app = await new TestApp().start();

  await app.sendFrames(2, { spd: 60 });

  expect(app.selectState(selectLatestSamples).speedKph.value).toBe(60);
});
