import { screen } from '@testing-library/react-native';

import { RenderedApp } from '@tests/support/RenderedApp';

it('counts the active faults on the Faults tab', async () => {
  const app = await new RenderedApp().start();

  await app.sendFrame({
    dtc: [
      { spn: 96, fmi: 3, sa: 0, oc: 1 },
      { spn: 3251, fmi: 16, sa: 0, oc: 1 },
    ],
  });

  expect(screen.getByLabelText('Faults, 2 active')).toHaveTextContent(/2/);
});
