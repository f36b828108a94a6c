import type { Database } from '@/services/database/Database';
import type { SqlExecutor, SqlValue } from '@/services/database/SqlConnection';

import { describeFault } from './descriptions/describeFault';
import type { FaultCode, FaultEvent, FreezeFrame } from './faultEvent';
import { isEscalated } from './rules/escalation';

const FAULT_PAGE_SIZE = 50;

/** The last fault of the previous page. */
export type FaultCursor = Pick<FaultEvent, 'firstSeen' | 'id'>;

export interface FaultPage {
  faults: FaultEvent[];
  /** Null on the last page. */
  nextCursor: FaultCursor | null;
}

export const FIRST_PAGE_CURSOR: FaultCursor = { firstSeen: Number.MAX_SAFE_INTEGER, id: '' };

interface FaultRow extends Omit<FaultEvent, 'freezeFrame' | 'severity' | 'isPushOnly'> {
  freezeFrameJson: string | null;
  isEscalated: 0 | 1;
}

const FAULT_COLUMNS = `id, truckId, spn, fmi, sourceAddress, state, firstSeen, lastSeen, clearedAt,
  occurrences, freezeFrameJson, isEscalated`;

async function queryFaults(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<FaultEvent[]> {
  const rows = await database.getRows<FaultRow>(sql, parameters);
  return rows.map(({ freezeFrameJson, isEscalated: isRowEscalated, ...fields }) => ({
    ...fields,
    freezeFrame: freezeFrameJson === null ? null : (JSON.parse(freezeFrameJson) as FreezeFrame),
    severity: isRowEscalated ? 'critical' : describeFault(fields.spn, fields.fmi).severity,
    isPushOnly: false,
  }));
}

/** Inserts the fault, or updates it and increments its revision. */
export async function upsertFault(transaction: SqlExecutor, fault: FaultEvent): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO faults (${FAULT_COLUMNS}, revision) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET
       sourceAddress = excluded.sourceAddress,
       state = excluded.state,
       lastSeen = excluded.lastSeen,
       clearedAt = excluded.clearedAt,
       occurrences = excluded.occurrences,
       isEscalated = excluded.isEscalated,
       revision = revision + 1,
       synced = 0`,
    [
      fault.id,
      fault.truckId,
      fault.spn,
      fault.fmi,
      fault.sourceAddress,
      fault.state,
      fault.firstSeen,
      fault.lastSeen,
      fault.clearedAt,
      fault.occurrences,
      fault.freezeFrame && JSON.stringify(fault.freezeFrame),
      Number(isEscalated(fault)),
    ],
  );
}

export async function getFault(database: Database, faultId: string): Promise<FaultEvent | null> {
  const sql = `SELECT ${FAULT_COLUMNS} FROM faults WHERE id = ?`;
  const [fault] = await queryFaults(database, sql, [faultId]);
  return fault ?? null;
}

export async function getLatestFault(
  database: Database,
  truckId: string,
  { spn, fmi }: FaultCode,
): Promise<FaultEvent | null> {
  const [fault] = await queryFaults(
    database,
    `SELECT ${FAULT_COLUMNS} FROM faults
     WHERE truckId = ? AND spn = ? AND fmi = ?
     ORDER BY firstSeen DESC LIMIT 1`,
    [truckId, spn, fmi],
  );
  return fault ?? null;
}

export function getActiveFaults(database: Database, truckId: string): Promise<FaultEvent[]> {
  return queryFaults(
    database,
    `SELECT ${FAULT_COLUMNS} FROM faults INDEXED BY faults_one_active
     WHERE truckId = ? AND state = 'active'`,
    [truckId],
  );
}

/** Returns the cleared faults that follow `cursor`, newest first. */
export async function getClearedFaultPage(
  database: Database,
  truckId: string,
  cursor: FaultCursor,
): Promise<FaultPage> {
  const faults = await queryFaults(
    database,
    `SELECT ${FAULT_COLUMNS} FROM faults
     WHERE truckId = ? AND state = 'cleared' AND (firstSeen, id) < (?, ?)
     ORDER BY firstSeen DESC, id DESC LIMIT ?`,
    [truckId, cursor.firstSeen, cursor.id, FAULT_PAGE_SIZE],
  );
  const lastFault = faults[FAULT_PAGE_SIZE - 1];
  return {
    faults,
    nextCursor: lastFault ? { firstSeen: lastFault.firstSeen, id: lastFault.id } : null,
  };
}

/** Returns the faults first seen from `fromMs` to `toMs` inclusive, oldest first. */
export function getFaultsRaisedBetween(
  database: Database,
  truckId: string,
  fromMs: number,
  toMs: number,
): Promise<FaultEvent[]> {
  return queryFaults(
    database,
    `SELECT ${FAULT_COLUMNS} FROM faults
     WHERE truckId = ? AND firstSeen BETWEEN ? AND ?
     ORDER BY firstSeen, rowid`,
    [truckId, fromMs, toMs],
  );
}
