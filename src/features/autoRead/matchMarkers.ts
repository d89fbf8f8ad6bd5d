import type {Marker, SupplyColor, SupplyType} from '../../platform/printerTypes';
import type {Cartridge} from '../../services/api/types';
import {isCartridge} from '../../services/printer/markers/createMarkers';
import {inferColor, inferSupplyType} from '../cartridges/inferColor';

export type MatchableCartridge = Pick<
  Cartridge,
  'name' | 'part_number' | 'color' | 'supply_type' | 'marker_index'
>;

/** For each cartridge, the index of its marker, or null when no marker is certainly its own. */
export type MarkerIndices = (number | null)[];

/** Users and printers confuse toner with ink, so both are one category. */
type Category = 'colorant' | 'drum' | 'waste' | 'other';

/** A cartridge or a marker, reduced to what the rules compare. */
interface Supply {
  markerIndex: number | null;
  words: string[];
  partKey: string;
  color: SupplyColor | null;
  /** Null for a marker with neither a name nor a type. */
  category: Category | null;
  /** No other supply in its list has its category. */
  isOnlyOfCategory: boolean;
}

type MatchRule = (cartridge: Supply, marker: Supply) => boolean;

/** In order of precedence. */
const MATCH_RULES: MatchRule[] = [
  (cartridge, marker) => cartridge.markerIndex === marker.markerIndex,
  (cartridge, marker) => marker.words.length > 0 && `${cartridge.words}` === `${marker.words}`,
  (cartridge, marker) => marker.partKey !== '' && cartridge.partKey === marker.partKey,
  (cartridge, marker) =>
    cartridge.category !== 'other' && marker.color !== null && cartridge.color === marker.color,
  (cartridge, marker) =>
    cartridge.words.length > 0 && cartridge.words.every(word => marker.words.includes(word)),
  // A monochrome printer often names no colour.
  (cartridge, marker) =>
    cartridge.category !== 'other' &&
    cartridge.isOnlyOfCategory &&
    marker.isOnlyOfCategory &&
    (cartridge.color ?? 'black') === (marker.color ?? 'black'),
];

function getCategory(supplyType: SupplyType): Category {
  return supplyType === 'toner' || supplyType === 'ink' ? 'colorant' : supplyType;
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,.;:()[\]/_-]+/)
    .filter(Boolean);
}

function flagOnlyOfCategory(supplies: Omit<Supply, 'isOnlyOfCategory'>[]): Supply[] {
  return supplies.map(supply => ({
    ...supply,
    isOnlyOfCategory: supplies.filter(other => other.category === supply.category).length === 1,
  }));
}

function describeCartridges(cartridges: MatchableCartridge[]): Supply[] {
  return flagOnlyOfCategory(
    cartridges.map(({name, part_number, color, supply_type, marker_index}) => ({
      markerIndex: marker_index,
      words: splitWords(name),
      partKey: splitWords(part_number).join(''),
      color: color ?? inferColor(name),
      category: getCategory(inferSupplyType(name, supply_type)),
    })),
  );
}

function describeMarkers(markers: Marker[]): Supply[] {
  const declaresTypes = markers.some(isCartridge);

  function getMarkerCategory({name, supplyType}: Marker): Category | null {
    if (declaresTypes || supplyType !== 'other') {
      return getCategory(supplyType);
    }
    return name === '' ? null : getCategory(inferSupplyType(name));
  }

  return flagOnlyOfCategory(
    markers.map((marker, markerIndex) => ({
      markerIndex,
      words: splitWords(marker.name),
      partKey: splitWords(marker.partNumber ?? '').join(''),
      color: marker.color,
      category: getMarkerCategory(marker),
    })),
  );
}

function isCompatible(cartridge: Supply, marker: Supply): boolean {
  return (
    (marker.category === null || marker.category === cartridge.category) &&
    (marker.color === null || cartridge.color === null || marker.color === cartridge.color)
  );
}

/** The pairs that satisfy `rule` and in which neither side has a second candidate. */
function findUniquePairs(cartridges: Supply[], markers: Supply[], rule: MatchRule): Supply[][] {
  const pairs = cartridges.flatMap(cartridge =>
    markers
      .filter(marker => isCompatible(cartridge, marker) && rule(cartridge, marker))
      .map(marker => [cartridge, marker]),
  );
  return pairs.filter(pair =>
    pairs.every(other => other === pair || (other[0] !== pair[0] && other[1] !== pair[1])),
  );
}

/**
 * Assigns each marker to at most one of `cartridges`, which are in creation order. A marker whose
 * colour or supply type contradicts a cartridge is never assigned to it.
 */
export function matchMarkers(cartridges: MatchableCartridge[], markers: Marker[]): MarkerIndices {
  const supplies = describeCartridges(cartridges);
  const unmatchedMarkers = new Set(describeMarkers(markers));
  const matches = new Map<Supply, Supply>();
  const getUnmatchedCartridges = (): Supply[] => supplies.filter(supply => !matches.has(supply));

  function addMatch(cartridge: Supply, marker: Supply): void {
    matches.set(cartridge, marker);
    unmatchedMarkers.delete(marker);
  }

  for (const rule of MATCH_RULES) {
    const pairs = findUniquePairs(getUnmatchedCartridges(), [...unmatchedMarkers], rule);
    pairs.forEach(([cartridge, marker]) => addMatch(cartridge, marker));
  }
  for (const cartridge of getUnmatchedCartridges()) {
    const namelessMarker = [...unmatchedMarkers].find(
      marker => marker.words.length === 0 && isCompatible(cartridge, marker),
    );
    if (namelessMarker && cartridge.markerIndex === null) {
      addMatch(cartridge, namelessMarker);
    }
  }
  return supplies.map(supply => matches.get(supply)?.markerIndex ?? null);
}

/** For each marker, whether its colour and supply type fit one of `cartridges`. */
export function flagCompatibleMarkers(
  cartridges: MatchableCartridge[],
  markers: Marker[],
): boolean[] {
  const supplies = describeCartridges(cartridges);
  return describeMarkers(markers).map(marker =>
    supplies.some(cartridge => isCompatible(cartridge, marker)),
  );
}
