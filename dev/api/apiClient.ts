import createClient, {type Client} from 'openapi-fetch';
import type {paths} from '../../src/services/api/schema';

export type ApiClient = Client<paths>;

/** A client typed by the OpenAPI document. An error status resolves, with its body in `error`. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
}

/** Resolves to the body of a successful response, and rejects on an error status. */
export async function unwrapResponse<Body>(
  request: Promise<{data?: Body; error?: unknown; response: Response}>,
): Promise<Body> {
  const {data, error, response} = await request;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Body;
}
