import path from 'node:path';

/** `migrations/` is beside this file in the checkout, and beside the bundles in `dist/`. */
export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
