import type {
  Cartridge,
  Member,
  Printer,
  Replacement,
  Session,
  SyncResponse,
  Workspace,
} from '../../src/services/api/types';
import {buildCartridgeRecord, buildPrinterRecord} from '../../src/sync/recordFactories';
import {getToday} from '../../src/utils/dates';
import {createId} from '../../src/utils/ids';

export const OWNER_USER_ID = '00000000-0000-7000-8000-000000000001';
export const MEMBER_USER_ID = '00000000-0000-7000-8000-000000000002';
const WORKSPACE_ID = '00000000-0000-7000-8000-0000000000aa';
const CREATED_AT = new Date(Date.now() - 60_000).toISOString();

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    token: 'test-token',
    user_id: OWNER_USER_ID,
    email: 'owner@example.com',
    workspace_id: WORKSPACE_ID,
    joined_owner_email: null,
    ...overrides,
  };
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: WORKSPACE_ID,
    owner_user_id: OWNER_USER_ID,
    plan: 'free',
    pro_expires_at: null,
    currency: 'USD',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId(),
    user_id: MEMBER_USER_ID,
    email: 'member@example.com',
    role: 'member',
    status: 'active',
    email_alerts: false,
    ...overrides,
  };
}

export function buildOwner(): Member {
  const email = 'owner@example.com';
  return buildMember({user_id: OWNER_USER_ID, email, role: 'owner', email_alerts: true});
}

export function buildPrinter(overrides: Partial<Printer> = {}): Printer {
  return {...buildPrinterRecord({id: createId(), name: 'Front desk'}, CREATED_AT), ...overrides};
}

export function buildCartridge(printer: Printer, overrides: Partial<Cartridge> = {}): Cartridge {
  const input = {id: createId(), name: 'Black', part_number: 'W2030A', level_pct: 50};
  return {...buildCartridgeRecord(input, printer.id, CREATED_AT), ...overrides};
}

export function buildReplacement(
  cartridge: Cartridge,
  overrides: Partial<Replacement> = {},
): Replacement {
  return {
    id: createId(),
    cartridge_id: cartridge.id,
    part_number: cartridge.part_number,
    replaced_on: getToday(),
    cost: '80.00',
    note: null,
    resets_level: true,
    user_id: OWNER_USER_ID,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return {
    workspace: buildWorkspace(),
    members: [buildOwner()],
    printers: [],
    cartridges: [],
    replacements: [],
    stock_movements: [],
    order_lines: [],
    part_minimums: [],
    tombstones: [],
    revision: 1,
    server_time: new Date().toISOString(),
    is_snapshot: true,
    ...overrides,
  };
}
