import { DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK, SEED_FLEET, SEED_PASSWORD } from '../seedData';

const PRODUCTION_ENTRY_PATTERN = /^\/mobile\/index\.tsx?$/;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|bench|server)\/|\/__tests__\/|fake/i;

const TEST_LOGIN_VALUES = [
  SEED_FLEET.id,
  SEED_PASSWORD,
  DRIVER_WITH_TRUCK.username,
  DRIVER_WITHOUT_TRUCK.username,
];

function isDevelopmentSource(sourcePath: string): boolean {
  return !sourcePath.includes('/node_modules/') && DEVELOPMENT_SOURCE_PATTERN.test(sourcePath);
}

/** Describes each fake and test login in a bundle. `sourcePaths` come from its source map. */
export function findViolations(code: string, sourcePaths: string[]): string[] {
  const violations = [
    ...sourcePaths.filter(isDevelopmentSource).map((path) => `includes ${path}`),
    ...TEST_LOGIN_VALUES.filter((value) => code.includes(value)).map(
      (value) => `contains "${value}"`,
    ),
  ];
  // Also fails the check if Metro changes the form of its paths.
  if (!sourcePaths.some((path) => PRODUCTION_ENTRY_PATTERN.test(path))) {
    violations.push('lacks the production entry');
  }
  return violations;
}
