import { createTextSchema, idSchema } from '@cabsight/contract';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { type Database, openDatabase } from './database/database';
import { applyMigrations } from './database/migrate';
import { assertSchemaIsCurrent } from './database/schemaVersion';
import { createApiKey, listApiKeys, revokeApiKey } from './fleets/apiKeys';
import { createFleet, findFleet, listFleets } from './fleets/queries';
import { deleteTelemetry } from './fleets/retention';
import { formatValidationError } from './http/errors';
import { startTimeSchema } from './http/timeBounds';
import { createLogger } from './logger';
import { readDatabaseUrl } from './settings';

// Standard output carries only the command's JSON result.
const logger = createLogger('warn', process.stderr);

const program = new Command('admin').description(
  'Administers the Cabsight database at DATABASE_URL. Each command prints its result as JSON.',
);

function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(formatValidationError(result.error, 'Value'));
  };
}

async function runCommand(operation: (database: Database) => Promise<object>): Promise<void> {
  const database = openDatabase(readDatabaseUrl(process.env), logger);
  try {
    await assertSchemaIsCurrent(database);
    console.log(JSON.stringify(await operation(database)));
  } finally {
    await database.close();
  }
}

/** Adds a command that runs `operation` on the existing fleet that `--fleet` names. */
function addFleetCommand<Options>(
  name: string,
  operation: (database: Database, fleetId: string, options: Options) => Promise<object>,
): Command {
  return program
    .command(name)
    .requiredOption('--fleet <id>', "the fleet's id", createOptionParser(idSchema))
    .action((options: Options & { fleet: string }) =>
      runCommand(async (database) => {
        const fleet = await findFleet(database, options.fleet);
        if (!fleet) throw new Error(`--fleet: no fleet has the id "${options.fleet}"`);
        return operation(database, fleet.id, options);
      }),
    );
}

program
  .command('migrate')
  .description('apply pending migrations')
  .action(async () => {
    const applied = await applyMigrations(readDatabaseUrl(process.env), logger);
    console.log(JSON.stringify({ applied }));
  });

program
  .command('create-fleet')
  .description('create a fleet and its first API key, which is shown only once')
  .requiredOption('--id <id>', 'the fleet ID that drivers type', createOptionParser(idSchema))
  .requiredOption(
    '--name <name>',
    'the name that drivers see',
    createOptionParser(createTextSchema(128)),
  )
  .action((fleet: { id: string; name: string }) =>
    runCommand((database) => createFleet(database, fleet)),
  );

program
  .command('list-fleets')
  .description('list the fleets')
  .action(() => runCommand(listFleets));

addFleetCommand('create-api-key', async (database, fleetId) => {
  const key = await createApiKey(database, fleetId);
  return { fleetId, keyId: key.id, apiKey: key.text };
}).description('create another API key, which is shown only once');

addFleetCommand('list-api-keys', listApiKeys).description("list the ids of a fleet's API keys");

addFleetCommand('revoke-api-key', async (database, fleetId, { keyId }: { keyId: string }) => {
  await revokeApiKey(database, fleetId, keyId);
  return { fleetId, revokedKeyId: keyId };
})
  .description('revoke an API key at once')
  .requiredOption('--key-id <id>', 'an id from list-api-keys', createOptionParser(z.guid()));

addFleetCommand('delete-telemetry', (database, fleetId, { before }: { before: Date }) =>
  deleteTelemetry(database, fleetId, before),
)
  .description("delete a fleet's readings and trip points before a date")
  .requiredOption(
    '--before <date>',
    'a UTC date (2026-05-02), or a time with an offset',
    createOptionParser(
      startTimeSchema.refine((time) => time <= new Date(), 'must not be in the future'),
    ),
  );

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
