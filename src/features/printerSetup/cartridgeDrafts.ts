// The cartridges that the printer form will create: a standard set, copies, or reported markers.
import {i18n} from '../../i18n/i18n';
import type {Marker, SupplyColor} from '../../platform/printerTypes';
import type {Cartridge} from '../../services/api/types';
import {isCartridge} from '../../services/printer/markers/createMarkers';
import {hasSameItems} from '../../utils/collections';
import {getMarkerLabels} from '../autoRead/describeReading';
import {
  flagCompatibleMarkers,
  matchMarkers,
  type MarkerIndices,
  type MatchableCartridge,
} from '../autoRead/matchMarkers';
import {MAX_PART_NUMBER_LENGTH} from '../cartridges/cartridgeSchema';

export interface CartridgeDraft
  extends MatchableCartridge, Partial<Pick<Cartridge, 'threshold_pct' | 'unit_cost'>> {
  isSelected: boolean;
  partNumberSource: 'typed' | 'suggested' | 'reported' | 'copied';
  /** The name of the printer that a suggested part number comes from. */
  suggestedFrom?: string;
}

export const CARTRIDGE_SETS = ['none', 'black', 'cmyk'] as const;
export type CartridgeSet = (typeof CARTRIDGE_SETS)[number];

const COLORS_BY_SET: Record<CartridgeSet, SupplyColor[]> = {
  none: [],
  black: ['black'],
  cmyk: ['black', 'cyan', 'magenta', 'yellow'],
};

export function findCartridgeSet(drafts: CartridgeDraft[]): CartridgeSet | null {
  const colors = drafts.map(({color}) => color);
  return CARTRIDGE_SETS.find(set => hasSameItems(COLORS_BY_SET[set], colors)) ?? null;
}

/** Keeps the draft in `previousDrafts` of each colour that is in `set`. */
export function createSetDrafts(
  set: CartridgeSet,
  previousDrafts: CartridgeDraft[],
): CartridgeDraft[] {
  return COLORS_BY_SET[set].map(
    color =>
      previousDrafts.find(draft => draft.color === color) ?? {
        name: i18n.t(`common:color.${color}`),
        part_number: '',
        color,
        supply_type: null,
        marker_index: null,
        isSelected: true,
        partNumberSource: 'typed',
      },
  );
}

export function createCopiedDrafts(cartridges: Cartridge[]): CartridgeDraft[] {
  return cartridges.map(({name, part_number, color, supply_type, threshold_pct, unit_cost}) => ({
    name,
    part_number,
    color,
    supply_type,
    threshold_pct,
    unit_cost,
    marker_index: null,
    isSelected: true,
    partNumberSource: 'copied',
  }));
}

function isEnteredByUser({part_number, partNumberSource}: CartridgeDraft): boolean {
  return (
    partNumberSource === 'copied' || (partNumberSource === 'typed' && part_number.trim() !== '')
  );
}

/** Removes what came from a reading, and keeps what the user typed or copied. */
export function detachDrafts(drafts: CartridgeDraft[]): CartridgeDraft[] {
  return drafts.filter(isEnteredByUser).map(draft => ({...draft, marker_index: null}));
}

/** The cartridges that the edited printer already has, and the marker of each. */
export interface TrackedCartridges {
  cartridges: MatchableCartridge[];
  markerIndices: MarkerIndices;
}

/**
 * One draft for each marker that no tracked cartridge follows. What the user entered in
 * `previousDrafts` moves to the matching marker, or stays as a draft without one.
 */
export function createMarkerDrafts(
  markers: Marker[],
  previousDrafts: CartridgeDraft[],
  tracked: TrackedCartridges,
): CartridgeDraft[] {
  const labels = getMarkerLabels(markers);
  const enteredDrafts = previousDrafts.filter(isEnteredByUser);
  const enteredIndices = matchMarkers(enteredDrafts, markers);
  const unmatchedDrafts = enteredDrafts.filter((_, index) => enteredIndices[index] === null);
  const unmatchedTracked = tracked.cartridges.filter(
    (_, index) => tracked.markerIndices[index] === null,
  );
  // Such a marker may be an unmatched cartridge's own, which selecting it would duplicate.
  const mayBeDuplicate = flagCompatibleMarkers([...unmatchedTracked, ...unmatchedDrafts], markers);
  const declaresTypes = markers.some(isCartridge);

  function createDraft(marker: Marker, markerIndex: number): CartridgeDraft {
    const {color, supplyType, partNumber} = marker;
    const isUnclassified = !declaresTypes && supplyType === 'other';
    const supply_type = isUnclassified ? null : supplyType;
    const entered = enteredDrafts[enteredIndices.indexOf(markerIndex)];
    if (entered) {
      return {...entered, color: color ?? entered.color, supply_type, marker_index: markerIndex};
    }
    const isReported = partNumber !== null && partNumber.length <= MAX_PART_NUMBER_LENGTH;
    return {
      name: labels[markerIndex],
      part_number: isReported ? partNumber : '',
      color,
      supply_type,
      marker_index: markerIndex,
      isSelected: (isCartridge(marker) || isUnclassified) && !mayBeDuplicate[markerIndex],
      partNumberSource: isReported ? 'reported' : 'typed',
    };
  }

  const isColorant = ({supply_type}: CartridgeDraft): boolean =>
    [null, 'toner', 'ink'].includes(supply_type);
  const drafts = markers
    .map(createDraft)
    .filter((_, markerIndex) => !tracked.markerIndices.includes(markerIndex));
  return [
    ...drafts.filter(isColorant),
    ...detachDrafts(unmatchedDrafts),
    ...drafts.filter(draft => !isColorant(draft)),
  ];
}
