import {checkMarkerCount} from '../limits';
import {ReadError} from '../ReadError';
import {ERROR_STATUS, PDU_TYPE, type SnmpValue, type Varbind} from './snmpMessage';
import type {SnmpTransport} from './snmpTransport';

/** The values of one table column by row index, such as "1.3". */
export type Column = Map<string, SnmpValue>;

export interface Cell {
  index: string;
  value: SnmpValue;
}

export interface SnmpClient {
  /** Returns null when the agent lacks `oid`. */
  getValue(oid: string): Promise<SnmpValue>;
  /** Returns the first instance of each object, or null where it has none. */
  getFirstCells(oids: string[]): Promise<(Cell | null)[]>;
  /** Walks the columns in parallel with GETNEXT, one row per request, and keys them by OID. */
  walkColumns(oids: string[]): Promise<Map<string, Column>>;
}

function toCell(columnOid: string, varbind: Varbind | null | undefined): Cell | null {
  return varbind?.oid.startsWith(`${columnOid}.`)
    ? {index: varbind.oid.slice(columnOid.length + 1), value: varbind.value}
    : null;
}

export function createSnmpClient(transport: SnmpTransport): SnmpClient {
  let maxBatchSize = Infinity;
  let hasResponded = false;

  /** Returns one result per OID, dividing the request when the agent cannot answer it whole. */
  async function requestVarbinds(pduType: number, oids: string[]): Promise<(Varbind | null)[]> {
    if (oids.length === 0) {
      return [];
    }
    if (oids.length > maxBatchSize) {
      const batches = [oids.slice(0, maxBatchSize), oids.slice(maxBatchSize)];
      return (await Promise.all(batches.map(batch => requestVarbinds(pduType, batch)))).flat();
    }
    const response = await transport.sendRequest(pduType, oids);
    hasResponded ||= response !== null;
    if (response?.errorStatus === ERROR_STATUS.authorizationError) {
      throw new ReadError('refused', 'SNMP agent returned authorizationError');
    }
    if (
      response?.errorStatus === ERROR_STATUS.noError &&
      response.varbinds.length === oids.length
    ) {
      return response.varbinds;
    }
    if (oids.length === 1) {
      return [null];
    }
    // In v1, one absent OID fails the whole request.
    const absentIndex =
      response?.errorStatus === ERROR_STATUS.noSuchName ? response.errorIndex - 1 : -1;
    if (absentIndex >= 0 && absentIndex < oids.length) {
      const otherOids = oids.filter((_, index) => index !== absentIndex);
      const varbinds = await requestVarbinds(pduType, otherOids);
      return [...varbinds.slice(0, absentIndex), null, ...varbinds.slice(absentIndex)];
    }
    // Silence before the first response leaves no time to find the limit by halving.
    const batchSize = hasResponded ? Math.ceil(oids.length / 2) : 1;
    maxBatchSize = Math.min(maxBatchSize, batchSize);
    return requestVarbinds(pduType, oids);
  }

  return {
    async getValue(oid) {
      const [varbind] = await requestVarbinds(PDU_TYPE.get, [oid]);
      return varbind?.oid === oid ? varbind.value : null;
    },

    async getFirstCells(oids) {
      const varbinds = await requestVarbinds(PDU_TYPE.getNext, oids);
      return oids.map((oid, index) => toCell(oid, varbinds[index]));
    },

    async walkColumns(oids) {
      const columns = new Map(oids.map((oid): [string, Column] => [oid, new Map()]));
      let cursors = [...columns].map(([oid, column]) => ({oid, column, lastOid: oid}));
      while (cursors.length > 0) {
        const lastOids = cursors.map(cursor => cursor.lastOid);
        const varbinds = await requestVarbinds(PDU_TYPE.getNext, lastOids);
        cursors = cursors.flatMap(({oid, column}, cursorIndex) => {
          const cell = toCell(oid, varbinds[cursorIndex]);
          // Some agents return rows out of order, so only a repeated row ends the column early.
          if (!cell || column.has(cell.index)) {
            return [];
          }
          column.set(cell.index, cell.value);
          checkMarkerCount(column.size);
          return [{oid, column, lastOid: `${oid}.${cell.index}`}];
        });
      }
      return columns;
    },
  };
}
