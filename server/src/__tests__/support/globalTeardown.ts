import { rmSync } from 'node:fs';

import { dropDatabase } from '../../../../dev/database/databaseAdmin';

export default async function tearDownServerTests() {
  rmSync(process.env.SERVER_TEST_BUILD_DIRECTORY!, { recursive: true });
  await dropDatabase(process.env.SERVER_TEST_DATABASE_URL!);
}
