import type {Marker, PrinterReading} from '../../../platform/printerTypes';
import type {Sockets} from '../../../platform/socketTypes';
import {fillUnknownLevels, hasAllCartridgeLevels} from '../markers/mergeLevels';
import type {ReadContext} from '../readContext';
import {toReadError} from '../ReadError';
import {readBrotherMarkers} from './brother';
import {readRicohMarkers} from './ricoh';
import {createSnmpClient, type SnmpClient} from './snmpClient';
import {IDENTITY_OIDS, resolveIdentity, type SnmpIdentity} from './snmpIdentity';
import {openSnmpTransport, type SnmpAgent} from './snmpTransport';
import {createSupplyMarkers, getDeviceIndex, readSupplyRows} from './suppliesTable';

export const DEFAULT_SNMP_PORT = 161;
export const DEFAULT_COMMUNITY = 'public';

async function readPrivateMarkers(client: SnmpClient, identity: SnmpIdentity): Promise<Marker[]> {
  const brands = [identity.brand, identity.firmwareBrand];
  // Without a model, a Brother cannot be checked against the models that must not be polled.
  if (brands.includes('Brother') && identity.model !== null) {
    return readBrotherMarkers(client, identity.model);
  }
  return brands.includes('Ricoh') ? readRicohMarkers(client) : [];
}

/** Reads the Printer MIB, and a manufacturer's private levels where it leaves a cartridge unknown. */
export async function readOverSnmp(
  sockets: Sockets,
  agent: SnmpAgent,
  context: ReadContext,
): Promise<PrinterReading> {
  const transport = openSnmpTransport(sockets, agent, context);
  try {
    const client = createSnmpClient(transport);
    const identityCells = await client.getFirstCells(IDENTITY_OIDS);
    const rows = await readSupplyRows(client);
    rows.forEach(row => context.trace(`supply ${JSON.stringify(row)}`));
    const identity = await resolveIdentity(client, identityCells, getDeviceIndex(rows[0]?.index));

    let markers = createSupplyMarkers(rows, identity.brand);
    if (!hasAllCartridgeLevels(markers)) {
      try {
        const privateMarkers = await readPrivateMarkers(client, identity);
        privateMarkers.forEach(marker => context.trace(`private supply ${JSON.stringify(marker)}`));
        markers = fillUnknownLevels(markers, privateMarkers);
      } catch (error) {
        if (markers.length === 0) {
          throw error;
        }
        context.trace(`private levels are unavailable: ${toReadError(error).message}`);
      }
    }
    const {brand, model, serialNumber} = identity;
    return {protocol: 'snmp', brand, model, serialNumber, uuid: null, markers};
  } finally {
    transport.close();
  }
}
