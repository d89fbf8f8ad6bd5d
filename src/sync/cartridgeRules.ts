// The server applies the same rules. Both are tested against server/tests/cartridge_rules.json.
import type {Cartridge, LevelSource} from '../services/api/types';

export type CartridgeStatus = 'ok' | 'low' | 'out';

export const DEFAULT_THRESHOLD_PCT = 20;
export const FULL_LEVEL_PCT = 100;
/** `alerted` clears when the level is more than this far above the threshold. */
const ALERT_RESET_MARGIN_PCT = 10;
/** A rise of this size from low or out to OK suggests a replacement that nobody logged. */
const REFILL_RISE_PCT = 30;

export interface LevelWrite {
  level_pct: number;
  source: LevelSource;
  at: string;
}

export function getStatus(
  cartridge: Pick<Cartridge, 'level_pct' | 'threshold_pct'>,
): CartridgeStatus {
  if (cartridge.level_pct === 0) {
    return 'out';
  }
  return cartridge.level_pct <= cartridge.threshold_pct ? 'low' : 'ok';
}

function isOk(cartridge: Cartridge): boolean {
  return getStatus(cartridge) === 'ok';
}

function raiseAlertOnDrop(previous: Cartridge, next: Cartridge): Cartridge {
  const isNewDrop = isOk(previous) && !isOk(next) && !previous.alerted;
  return isNewDrop ? {...next, alerted: true, alert_count: previous.alert_count + 1} : next;
}

function setLevel(cartridge: Cartridge, {level_pct, source, at}: LevelWrite): Cartridge {
  return {...cartridge, level_pct, level_source: source, level_updated_at: at};
}

export function applyLevel(cartridge: Cartridge, write: LevelWrite): Cartridge {
  if (write.at < cartridge.level_updated_at) {
    return cartridge;
  }
  const next = raiseAlertOnDrop(cartridge, setLevel(cartridge, write));
  const isRefill = !isOk(cartridge) && next.level_pct - cartridge.level_pct >= REFILL_RISE_PCT;
  return {
    ...next,
    alerted: next.alerted && next.level_pct <= next.threshold_pct + ALERT_RESET_MARGIN_PCT,
    replacement_suggested: isOk(next) && (isRefill || cartridge.replacement_suggested),
  };
}

export function applyThreshold(cartridge: Cartridge, thresholdPct: number): Cartridge {
  const next = raiseAlertOnDrop(cartridge, {...cartridge, threshold_pct: thresholdPct});
  return !isOk(cartridge) && isOk(next) ? {...next, alerted: false} : next;
}

export function applyOrdered(
  cartridge: Cartridge,
  order: {at: string; userId: string} | null,
): Cartridge {
  if (cartridge.ordered === (order !== null)) {
    return cartridge;
  }
  return {
    ...cartridge,
    ordered: order !== null,
    ordered_at: order?.at ?? null,
    ordered_by: order?.userId ?? null,
  };
}

export function applyReplacement(
  cartridge: Cartridge,
  resetsLevel: boolean,
  at: string,
): Cartridge {
  const answered = {...cartridge, replacement_suggested: false};
  if (!resetsLevel) {
    return answered;
  }
  const closed = applyOrdered(answered, null);
  if (at < cartridge.level_updated_at) {
    return closed;
  }
  return {...setLevel(closed, {level_pct: FULL_LEVEL_PCT, source: 'manual', at}), alerted: false};
}
