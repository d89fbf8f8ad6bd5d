import type {Marker} from '../../../platform/printerTypes';
import {isCartridge} from './createMarkers';

/** Returns the toners and inks, or all markers when none is classified as such. */
function selectCartridges(markers: Marker[]): Marker[] {
  return markers.some(isCartridge) ? markers.filter(isCartridge) : markers;
}

export function countCartridgeLevels(markers: Marker[]): number {
  return selectCartridges(markers).filter(marker => marker.levelPct !== null).length;
}

export function hasAllCartridgeLevels(markers: Marker[]): boolean {
  return markers.length > 0 && selectCartridges(markers).every(marker => marker.levelPct !== null);
}

/** Finds the one marker of `sources` that is certainly the same cartridge or drum as `marker`. */
function findCounterpart(marker: Marker, markers: Marker[], sources: Marker[]): Marker | null {
  const hasSameType = (other: Marker): boolean =>
    isCartridge(marker)
      ? isCartridge(other)
      : marker.supplyType === 'drum' && other.supplyType === 'drum';
  const siblings = markers.filter(hasSameType);
  const candidates = sources.filter(hasSameType);
  // A monochrome printer often names no colour.
  const isMonochrome = siblings.length === 1 && candidates.length === 1;
  const hasSameColor = (other: Marker): boolean =>
    isMonochrome
      ? (other.color ?? 'black') === (marker.color ?? 'black')
      : other.color !== null && other.color === marker.color;
  const matches = candidates.filter(hasSameColor);
  const isUnique = matches.length === 1 && siblings.filter(hasSameColor).length === 1;
  return isUnique ? (matches[0] ?? null) : null;
}

/**
 * Fills the unknown levels of `markers` from `sources`, matching by type and colour, never by
 * index. Returns `sources` when `markers` is empty.
 */
export function fillUnknownLevels(markers: Marker[], sources: Marker[]): Marker[] {
  if (markers.length === 0) {
    return sources;
  }
  return markers.map(marker => ({
    ...marker,
    levelPct: marker.levelPct ?? findCounterpart(marker, markers, sources)?.levelPct ?? null,
  }));
}
