export const KEY_VALUES_MIGRATION = `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;
