import {
  DRIVER_WITH_TRUCK,
  DRIVER_WITHOUT_TRUCK,
  SEED_FLEET,
  SEED_PASSWORD,
  SEED_TRUCK,
} from '../seedData';

interface Ports {
  preview: number;
  phone: number;
  api: number;
}

export function formatInstructions({ preview, phone, api }: Ports, apiKey: string): string {
  return `
Cabsight is running.

Browser preview   http://localhost:${preview}

Test logins       Fleet ID  ${SEED_FLEET.id}
                  Username  ${DRIVER_WITH_TRUCK.username} (unit ${SEED_TRUCK.unitNumber}) or ${DRIVER_WITHOUT_TRUCK.username} (no truck)
                  Password  ${SEED_PASSWORD}

On a phone        1. Install the development build: npm run android, or npm run ios
                     (in another terminal; press Ctrl-C there once it has installed)
                  2. Android only: adb reverse tcp:${phone} tcp:${phone} && adb reverse tcp:${api} tcp:${api}
                  3. Open Cabsight and enter the URL http://localhost:${phone}
                  An iPhone, unlike the iOS Simulator, needs a TLS server: see docs/development.md

Fleet API         curl -H 'Authorization: Bearer ${apiKey}' \\
                    http://127.0.0.1:${api}/fleet/trucks

Press Ctrl-C to stop.
`;
}
