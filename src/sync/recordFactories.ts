// Builds the records that the server will create from the same input.
import type {Cartridge, ImportedCartridge, ImportedPrinter, Printer} from '../services/api/types';
import {DEFAULT_THRESHOLD_PCT, FULL_LEVEL_PCT} from './cartridgeRules';

export function buildPrinterRecord(
  input: Omit<ImportedPrinter, 'cartridges'>,
  at: string,
): Printer {
  return {
    id: input.id,
    name: input.name,
    location: input.location ?? null,
    brand: input.brand ?? null,
    model: input.model ?? null,
    auto_read: input.auto_read ?? false,
    ip_address: input.ip_address ?? null,
    snmp_community: input.snmp_community ?? null,
    device_id: input.device_id ?? null,
    read_protocol: input.read_protocol ?? null,
    last_read_at: null,
    last_read_error: null,
    created_at: at,
    updated_at: at,
  };
}

export function buildCartridgeRecord(
  input: ImportedCartridge,
  printerId: string,
  at: string,
): Cartridge {
  return {
    id: input.id,
    printer_id: printerId,
    name: input.name,
    part_number: input.part_number,
    color: input.color ?? null,
    supply_type: input.supply_type ?? null,
    threshold_pct: input.threshold_pct ?? DEFAULT_THRESHOLD_PCT,
    unit_cost: input.unit_cost ?? null,
    marker_index: input.marker_index ?? null,
    level_pct: input.level_pct ?? FULL_LEVEL_PCT,
    level_source: input.level_source ?? 'manual',
    level_updated_at: at,
    level_unreported: false,
    ordered: false,
    ordered_at: null,
    ordered_by: null,
    alerted: false,
    alert_count: 0,
    replacement_suggested: false,
    usage_pct_per_day: null,
    created_at: at,
    updated_at: at,
  };
}
