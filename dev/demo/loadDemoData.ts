import {subDays} from 'date-fns/subDays';
import {getSnapshot, grantPro, inviteMember, signIn} from '../api/accounts';
import type {Account, SignInTarget} from '../api/accounts';
import {unwrapResponse} from '../api/apiClient';
import {seedOrderedMark, seedOrderLine, seedSpares} from '../api/seeding';
import {FREE_FLEET, PRO_FLEET} from './demoFleet';
import {seedFleet} from './seedFleet';
import {TEST_LOGINS} from './testLogins';

const INVITED_EMAIL = 'invited@example.com';

/** Gives the owner Pro, four printers with a year of history, spares and orders. */
export async function seedDemoWorkspace(owner: Account): Promise<void> {
  await grantPro(owner);
  await seedFleet(owner, PRO_FLEET);
  await seedSpares(owner, 'W2031A', 1, subDays(new Date(), 12));
  await seedSpares(owner, 'W2030A', 2, subDays(new Date(), 20));
  await seedOrderLine(owner, 'TK-5240K', 2, subDays(new Date(), 3));

  const {cartridges, replacements} = await getSnapshot(owner);
  const orderedCartridge = cartridges.find(({part_number}) => part_number === 'TN-760')!;
  await seedOrderedMark(owner, orderedCartridge.id, subDays(new Date(), 1));

  // One replacement without a cost shows the "cost missing" state.
  const {id} = replacements
    .filter(({part_number}) => part_number === 'W2032A')
    .reduce((latest, next) => (next.replaced_on > latest.replaced_on ? next : latest));
  const body = {cost: null, updated_at: new Date().toISOString()};
  await unwrapResponse(owner.api.PATCH('/replacements/{id}', {params: {path: {id}}, body}));
}

async function isEmptyOwnWorkspace(account: Account): Promise<boolean> {
  const {workspace, printers, members} = await getSnapshot(account);
  const isOwner = workspace.owner_user_id === account.session.user_id;
  return isOwner && printers.length === 0 && members.length === 1;
}

/** Fills the test logins' workspaces while they are empty, so a restart keeps every edit. */
export async function loadDemoData(target: SignInTarget): Promise<void> {
  const owner = await signIn(target, TEST_LOGINS.owner.email);
  if (await isEmptyOwnWorkspace(owner)) {
    await seedDemoWorkspace(owner);
    await inviteMember(owner, TEST_LOGINS.member.email);
    await signIn(target, TEST_LOGINS.member.email);
    await inviteMember(owner, INVITED_EMAIL);
  }

  const freeOwner = await signIn(target, TEST_LOGINS.free.email);
  if (await isEmptyOwnWorkspace(freeOwner)) {
    await seedFleet(freeOwner, FREE_FLEET);
  }
}
