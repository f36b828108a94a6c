import {
  faultPayloadSchema,
  readingPayloadSchema,
  tripPayloadSchema,
  tripPointPayloadSchema,
} from '@cabsight/contract';

/** Each table's key, and the schema that names its other synced fields. */
const TABLES = [
  { name: 'readings', keys: ['id'], schema: readingPayloadSchema },
  { name: 'trips', keys: ['id'], schema: tripPayloadSchema },
  { name: 'trip_points', keys: ['tripId', 'seq'], schema: tripPointPayloadSchema },
  { name: 'faults', keys: ['id'], schema: faultPayloadSchema },
];

function toSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildQuery({ name, keys, schema }, getColumnName) {
  const fields = [...new Set([...keys, ...Object.keys(schema.shape)])];
  const columns = fields.map((field) => `${getColumnName(field)} AS "${field}"`);
  return `SELECT ${columns} FROM ${name} ORDER BY ${keys.map(getColumnName)}`;
}

function convertDatesToMs(row) {
  const entries = Object.entries(row).map(([field, value]) => [
    field,
    value instanceof Date ? value.getTime() : value,
  ]);
  return Object.fromEntries(entries);
}

/** Returns every synced field of every record in the phone's SQLite file, by table. */
export function getPhoneRecords(app) {
  return Object.fromEntries(
    TABLES.map((table) => [table.name, app.getRows(buildQuery(table, (field) => field))]),
  );
}

/** Returns PostgreSQL's records in the form of `getPhoneRecords`. */
export async function getServerRecords(server) {
  const records = {};
  for (const table of TABLES) {
    const rows = await server.getRows(buildQuery(table, toSnakeCase));
    records[table.name] = rows.map(convertDatesToMs);
  }
  return records;
}

export function getUnsyncedIds(app) {
  return app.getRows(`
    SELECT entityId AS id FROM sync_queue
    UNION SELECT id FROM readings WHERE NOT synced
    UNION SELECT id FROM trips WHERE NOT synced
    UNION SELECT id FROM faults WHERE NOT synced`);
}

export async function deleteServerRecords(server) {
  await server.getRows(TABLES.map(({ name }) => `DELETE FROM ${name};`).join(''));
}
