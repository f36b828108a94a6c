import { KEY_VALUES_MIGRATION } from './001-key-values';
import { READINGS_MIGRATION } from './002-readings';
import { TRIPS_MIGRATION } from './003-trips';
import { FAULTS_MIGRATION } from './004-faults';
import { SYNC_QUEUE_MIGRATION } from './005-sync-queue';
import { PRUNING_INDEXES_MIGRATION } from './006-pruning-indexes';

/**
 * `PRAGMA user_version` counts the applied migrations. Append new ones; never edit a released one.
 * Columns are named as the entities' fields, and times are milliseconds since the Unix epoch.
 */
export const MIGRATIONS = [
  KEY_VALUES_MIGRATION,
  READINGS_MIGRATION,
  TRIPS_MIGRATION,
  FAULTS_MIGRATION,
  SYNC_QUEUE_MIGRATION,
  PRUNING_INDEXES_MIGRATION,
];
