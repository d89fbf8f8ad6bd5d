import type {Marker, SupplyType} from '../../../platform/printerTypes';
import {checkMarkerCount} from '../limits';
import {findColor} from './color';
import {findPartNumber} from './partNumber';
import {findSupplyType} from './supplyType';

/** The longest name that either protocol allows. */
const MAX_NAME_LENGTH = 255;

/** A supply as a protocol describes it, before classification. */
export interface ReportedSupply {
  name: string;
  /** Null when the printer declares no type, "other" or "unknown". */
  declaredType: SupplyType | null;
  /** A colour name, hex colours, or the empty string. */
  colorant: string;
  levelPct: number | null;
}

function createMarker(supply: ReportedSupply): Marker {
  const name = supply.name.slice(0, MAX_NAME_LENGTH);
  const supplyType = findSupplyType(name, supply.declaredType);
  return {
    name,
    supplyType,
    color: findColor(name, supply.colorant.slice(0, MAX_NAME_LENGTH), supplyType),
    levelPct: supply.levelPct,
    partNumber: findPartNumber(name),
  };
}

export function isCartridge({supplyType}: Marker): boolean {
  return supplyType === 'toner' || supplyType === 'ink';
}

/** A number that a cartridge shares with another colour or with a drum names a series, not a part. */
function hasSeriesNumber(marker: Marker, markers: Marker[]): boolean {
  return markers.some(
    other =>
      isCartridge(other) &&
      other.partNumber === marker.partNumber &&
      (other.color !== marker.color || !isCartridge(marker)),
  );
}

export function createMarkers(supplies: ReportedSupply[]): Marker[] {
  checkMarkerCount(supplies.length);
  const markers = supplies.map(createMarker);
  return markers.map(marker =>
    hasSeriesNumber(marker, markers) ? {...marker, partNumber: null} : marker,
  );
}
