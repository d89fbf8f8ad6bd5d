import type {AxiosRequestConfig} from 'axios';
import {createHttpClient, type HttpClientOptions} from './createHttpClient';
import {ConnectionError} from './errors';
import type {
  Invitation,
  InvitationRequirement,
  LevelEventPage,
  Session,
  SyncResponse,
  VerifyRequest,
  WriteResult,
} from './types';

/** Long enough for a large snapshot or import on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;
/** The server deletes a workspace's whole level history before it answers. */
const DELETION_TIMEOUT_MS = 300_000;

export interface WriteRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
  idempotencyKey?: string;
}

export interface Api {
  openLiveSocket(): WebSocket;
  requestCode(email: string): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<Session>;
  logOut(): Promise<void>;
  pullChanges(cursor: number | null, signal: AbortSignal): Promise<SyncResponse>;
  sendWrite(request: WriteRequest, signal: AbortSignal): Promise<WriteResult>;
  getLevelEvents(cartridgeId: string, cursor: string | null): Promise<LevelEventPage>;
  inviteMember(email: string): Promise<WriteResult>;
  removeMember(memberId: string): Promise<WriteResult>;
  getInvitations(): Promise<Invitation[]>;
  acceptInvitation(invitationId: string, requirement: InvitationRequirement): Promise<Session>;
  declineInvitation(invitationId: string): Promise<void>;
  setCurrency(currency: string): Promise<WriteResult>;
  submitReceipt(receipt: string): Promise<WriteResult>;
  deleteWorkspace(): Promise<void>;
  setEmailAlerts(isEnabled: boolean): Promise<WriteResult>;
  deleteAccount(): Promise<void>;
}

export function createApi(options: HttpClientOptions): Api {
  const send = createHttpClient(options);

  /** A 200 or 204 from a proxy must never count as an accepted write or as a snapshot. */
  async function sendForRevision<Body extends WriteResult>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const body = await send<Body>(config);
    if (typeof body?.revision !== 'number') {
      throw new ConnectionError(`Response to ${config.method} ${config.url} has no revision`);
    }
    return body;
  }

  return {
    openLiveSocket: () => new WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/ws`),
    requestCode: email => send({method: 'POST', url: '/auth/code', data: {email}}),
    verifyCode: data => send({method: 'POST', url: '/auth/verify', data}),
    logOut: () => send({method: 'POST', url: '/auth/logout'}),
    pullChanges: (cursor, signal) =>
      sendForRevision({
        method: 'GET',
        url: '/sync',
        params: {cursor},
        timeout: SYNC_TIMEOUT_MS,
        signal,
      }),
    sendWrite: ({idempotencyKey, ...request}, signal) =>
      sendForRevision({
        ...request,
        headers: idempotencyKey ? {'Idempotency-Key': idempotencyKey} : {},
        timeout: SYNC_TIMEOUT_MS,
        signal,
      }),
    getLevelEvents: (cartridgeId, cursor) =>
      send({method: 'GET', url: '/level-events', params: {cartridge_id: cartridgeId, cursor}}),
    inviteMember: email => sendForRevision({method: 'POST', url: '/members', data: {email}}),
    removeMember: memberId => sendForRevision({method: 'DELETE', url: `/members/${memberId}`}),
    getInvitations: () => send({method: 'GET', url: '/invitations'}),
    acceptInvitation: (invitationId, requirement) =>
      send({
        method: 'POST',
        url: `/invitations/${invitationId}/accept`,
        data: {requirement},
        ...(requirement === 'delete_workspace' && {timeout: DELETION_TIMEOUT_MS}),
      }),
    declineInvitation: invitationId =>
      send({method: 'POST', url: `/invitations/${invitationId}/decline`}),
    setCurrency: currency =>
      sendForRevision({method: 'PATCH', url: '/workspace', data: {currency}}),
    submitReceipt: receipt =>
      sendForRevision({method: 'PUT', url: '/workspace/entitlement', data: {receipt}}),
    deleteWorkspace: () =>
      send({
        method: 'POST',
        url: '/workspace/delete',
        data: {confirmation: 'DELETE'},
        timeout: DELETION_TIMEOUT_MS,
      }),
    setEmailAlerts: isEnabled =>
      sendForRevision({method: 'PATCH', url: '/account', data: {email_alerts: isEnabled}}),
    deleteAccount: () => send({method: 'DELETE', url: '/account'}),
  };
}
