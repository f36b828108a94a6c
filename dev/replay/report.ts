import { describeFault } from '@/features/faults/descriptions/describeFault';

import type { ReplayApp } from './ReplayApp';

type Entity = Record<string, unknown>;

export interface ReplayReport {
  frameCount: number;
  readingCount: number;
  lastReading: Entity | null;
  trips: Entity[];
  faults: Entity[];
  alertCount: number;
  pendingCount: number;
}

const TIME_COLUMNS = ['ts', 'startedAt', 'endedAt', 'firstSeen', 'lastSeen', 'clearedAt'];

function convertRow(row: Entity): Entity {
  const entity: Entity = { ...row, synced: row.synced === 1 };
  for (const column of TIME_COLUMNS) {
    const timestampMs = row[column];
    if (typeof timestampMs === 'number') entity[column] = new Date(timestampMs).toISOString();
  }
  return entity;
}

function addDescription(fault: Entity): Entity {
  const { title, explanation, advice, severity } = describeFault(
    Number(fault.spn),
    Number(fault.fmi),
  );
  return { ...fault, title, explanation, advice, severity };
}

export function readReport(app: ReplayApp): ReplayReport {
  const { sqlDriver, notifications } = app.services;
  const [file] = sqlDriver.files.values();
  if (!file) throw new Error('The app opened no SQLite file');

  const getCount = (sql: string): number => Number(file.prepare(sql).pluck().get());
  const getEntities = (sql: string): Entity[] =>
    file.prepare<[], Entity>(sql).all().map(convertRow);

  return {
    frameCount: app.frameCount,
    readingCount: getCount('SELECT count(*) FROM readings'),
    lastReading: getEntities('SELECT * FROM readings ORDER BY ts DESC LIMIT 1')[0] ?? null,
    trips: getEntities(
      `SELECT *, (SELECT count(*) FROM trip_points WHERE tripId = trips.id) AS pointCount
       FROM trips ORDER BY startedAt, rowid`,
    ),
    faults: getEntities(
      `SELECT id, truckId, spn, fmi, sourceAddress, state, firstSeen, lastSeen, clearedAt,
         occurrences, revision, synced
       FROM faults ORDER BY firstSeen, rowid`,
    ).map(addDescription),
    alertCount: notifications.shown.value.filter(({ channel }) => channel !== 'account').length,
    pendingCount: getCount('SELECT count(*) FROM sync_queue'),
  };
}
