import { screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

import { INFO_DTC, WARNING_DTC } from '@/features/faults/__tests__/faultFixtures';

it('counts the active faults on the Faults tab', async () => {
  const app = await new RenderedApp().start();

  await app.sendFrame({
    dtc: [INFO_DTC, WARNING_DTC],
  });

  expect(screen.getByLabelText('Faults, 2 active')).toHaveTextContent(/2/);
});
