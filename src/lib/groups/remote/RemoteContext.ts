import { sendRequest, type ApiCall, type RequestOptions } from '@/lib/api/sendRequest';
import type { Services } from '@/lib/device/Services';
import { AppError } from '@/lib/domain/errors';
import type { SqlConnection } from '@/lib/storage/Database';

import type { Credentials } from './credentials';
import { selectMemberships, type Membership } from './membershipTable';

/** The dependencies that the multi-mode modules share. */
export interface RemoteContext extends Services {
  credentials: Credentials;
  notifyChange(groupId: string): void;
}

/** Sends `call` with the secret of `groupId`. */
export async function sendGroupRequest<Data>(
  context: RemoteContext,
  groupId: string,
  call: ApiCall<Data>,
  options?: Omit<RequestOptions, 'secret'>,
): Promise<Data> {
  const secret = await context.credentials.getSecret(groupId);
  if (secret === null) throw new AppError('claim_revoked', `Group ${groupId} has no stored secret`);
  return sendRequest(context, call, { ...options, secret });
}

/** Runs `operation` in a transaction. Rejects with `group_not_found` if there is no membership. */
export function runWithMembership<Result>(
  { database }: RemoteContext,
  groupId: string,
  operation: (connection: SqlConnection, membership: Membership) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (connection) => {
    const [membership] = await selectMemberships(connection, groupId);
    if (!membership) throw new AppError('group_not_found', `Group ${groupId} has no membership`);
    return operation(connection, membership);
  });
}

export function getMembership(context: RemoteContext, groupId: string): Promise<Membership> {
  return runWithMembership(context, groupId, async (_connection, membership) => membership);
}
