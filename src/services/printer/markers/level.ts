/** A new cartridge can exceed its nominal capacity; beyond this ratio the value is no level. */
const MAX_LEVEL_RATIO = 2;

/**
 * Converts a Printer MIB level to a percentage. Negative levels are codes for "unknown" or "some
 * remains" and give null, as does a positive level with neither a capacity nor the percent unit.
 */
export function computeLevelPct(
  level: number | null,
  capacity: number | null,
  isPercentUnit = false,
): number | null {
  if (level === null || level < 0) {
    return null;
  }
  if (capacity !== null && capacity > 0) {
    const isPlausible = level <= capacity * MAX_LEVEL_RATIO;
    return isPlausible ? Math.min(100, Math.round((100 * level) / capacity)) : null;
  }
  return level === 0 || (isPercentUnit && level <= 100) ? level : null;
}
