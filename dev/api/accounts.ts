import {addYears} from 'date-fns/addYears';
import type {Session, SyncResponse} from '../../src/services/api/types';
import {createReceipt} from '../fakes/fakeBilling';
import type {SmtpSink} from '../mail/smtpSink';
import {createApiClient, unwrapResponse, type ApiClient} from './apiClient';

/** A server and the sink that receives its mail. */
export interface SignInTarget {
  serverUrl: string;
  inbox: SmtpSink;
}

export interface Account {
  email: string;
  session: Session;
  api: ApiClient;
}

export function requestCode({serverUrl, inbox}: SignInTarget, email: string): Promise<string> {
  return inbox.captureCode(email, () =>
    unwrapResponse(createApiClient(serverUrl).POST('/auth/code', {body: {email}})),
  );
}

export async function signIn(target: SignInTarget, email: string): Promise<Account> {
  const code = await requestCode(target, email);
  const session = await unwrapResponse(
    createApiClient(target.serverUrl).POST('/auth/verify', {body: {email, code}}),
  );
  return {email, session, api: createApiClient(target.serverUrl, session.token)};
}

/** Grants Pro until `expiresAt`. A past instant lapses the plan. */
export async function grantPro(owner: Account, expiresAt = addYears(new Date(), 1)): Promise<void> {
  const receipt = createReceipt(expiresAt, owner.session.workspace_id);
  await unwrapResponse(owner.api.PUT('/workspace/entitlement', {body: {receipt}}));
}

export async function inviteMember(owner: Account, email: string): Promise<void> {
  await unwrapResponse(owner.api.POST('/members', {body: {email}}));
}

/** Everything that the server holds for the account's workspace. */
export function getSnapshot(account: Account): Promise<SyncResponse> {
  return unwrapResponse(account.api.GET('/sync'));
}
