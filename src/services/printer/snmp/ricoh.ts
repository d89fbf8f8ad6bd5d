import type {Marker, SupplyColor} from '../../../platform/printerTypes';
import {createMarkers} from '../markers/createMarkers';
import {computeLevelPct} from '../markers/level';
import type {SnmpClient} from './snmpClient';
import {toInteger, toText} from './snmpValues';

export const RICOH_TONER_OID = '1.3.6.1.4.1.367.3.2.1.2.24.1.1';

const NAME_OID = `${RICOH_TONER_OID}.2`;
const DESCRIPTION_OID = `${RICOH_TONER_OID}.3`;
const LEVEL_OID = `${RICOH_TONER_OID}.5`;

/** The toner is empty or nearly so. */
const EXHAUSTED_LEVEL = -100;

/** The row order of a colour printer, for names in an unknown language or character set. */
const ROW_COLORS: SupplyColor[] = ['black', 'cyan', 'magenta', 'yellow'];

/** Reads the private toner table, whose row indices differ from those of the standard table. */
export async function readRicohMarkers(client: SnmpClient): Promise<Marker[]> {
  const columns = await client.walkColumns([NAME_OID, DESCRIPTION_OID, LEVEL_OID]);
  const markers = createMarkers(
    [...(columns.get(LEVEL_OID) ?? [])].map(([index, level]) => {
      const name = toText(columns.get(NAME_OID)?.get(index));
      return {
        name: toText(columns.get(DESCRIPTION_OID)?.get(index)) || name,
        declaredType: 'toner',
        colorant: name,
        levelPct: level === EXHAUSTED_LEVEL ? 0 : computeLevelPct(toInteger(level), null, true),
      };
    }),
  );
  const isInRowOrder =
    markers.length === ROW_COLORS.length &&
    markers.every(({color}, index) => color === null || color === ROW_COLORS[index]);
  return isInRowOrder
    ? markers.map((marker, index) => ({...marker, color: ROW_COLORS[index]}))
    : markers;
}
