import { SEED_TRUCK } from '@dev/seedData';

export const CRITICAL_DTC = { spn: 100, fmi: 1, sa: 0, oc: 1 };
export const OTHER_CRITICAL_DTC = { spn: 110, fmi: 0, sa: 0, oc: 1 };
export const WARNING_DTC = { spn: 3251, fmi: 16, sa: 0, oc: 1 };
export const INFO_DTC = { spn: 96, fmi: 3, sa: 0, oc: 1 };

/** An unrecognized code, which is a warning. */
export function buildWarningDtc(index) {
  return { spn: 520_200 + index, fmi: 31, sa: 0, oc: 1 };
}

export function getAlertChannels(app) {
  const channels = app.services.notifications.shown.value.map(({ channel }) => channel);
  return channels.filter((channel) => channel !== 'account');
}

export function getSoundChannels(app) {
  return getAlertChannels(app).filter((channel) => !channel.startsWith('silent'));
}

export function getFaultRows(app) {
  return app.getRows('SELECT * FROM faults ORDER BY firstSeen, rowid');
}

/** Stores cleared faults `cleared-0` and up, with SPNs from 520200, one second apart. */
export function insertClearedFaults(app, faultCount, truckId = SEED_TRUCK.id) {
  const statement = app.sqliteFile.prepare(
    `INSERT INTO faults (id, truckId, spn, fmi, sourceAddress, state, firstSeen, lastSeen,
       clearedAt, occurrences, revision)
     VALUES (:id, :truckId, :spn, 31, 0, 'cleared', :timeMs, :timeMs, :timeMs, 1, 1)`,
  );
  for (let index = 0; index < faultCount; index += 1) {
    const timeMs = Date.parse('2026-05-01T10:00:00Z') + index * 1_000;
    statement.run({ id: `cleared-${index}`, truckId, spn: 520_200 + index, timeMs });
  }
}
