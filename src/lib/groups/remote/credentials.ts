import type { Services } from '@/lib/device/Services';

const SECRET_BYTE_COUNT = 32;
const DEVICE_ID_KEY = 'deviceId';

/** The bearer secret of each group, and the id of this phone. */
export interface Credentials {
  getSecret(groupId: string): Promise<string | null>;
  /** Generates and stores a secret unless the group has one. */
  ensureSecret(groupId: string): Promise<void>;
  deleteSecret(groupId: string): Promise<void>;
  getDeviceId(): Promise<string>;
}

function getSecretKey(groupId: string): string {
  return `group-secret.${groupId}`;
}

export function createCredentials({ database, random, secretStore }: Services): Credentials {
  // Every read of a group needs its secret for the photo headers, and the keychain is slow.
  const secrets = new Map<string, string>();

  async function getSecret(groupId: string): Promise<string | null> {
    const secret = secrets.get(groupId) ?? (await secretStore.getSecret(getSecretKey(groupId)));
    if (secret !== null) secrets.set(groupId, secret);
    return secret;
  }

  return {
    getSecret,

    async ensureSecret(groupId) {
      if ((await getSecret(groupId)) !== null) return;
      const bytes = new Uint8Array(SECRET_BYTE_COUNT);
      random.fillRandomBytes(bytes);
      const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
      await secretStore.setSecret(getSecretKey(groupId), secret);
    },

    async deleteSecret(groupId) {
      await secretStore.deleteSecret(getSecretKey(groupId));
      secrets.delete(groupId);
    },

    getDeviceId: () =>
      database.runTransaction(async (connection) => {
        const [row] = await connection.runQuery<{ value: string }>(
          'SELECT value FROM device_state WHERE key = ?',
          [DEVICE_ID_KEY],
        );
        if (row) return row.value;
        const deviceId = random.createUuid();
        await connection.runQuery('INSERT INTO device_state (key, value) VALUES (?, ?)', [
          DEVICE_ID_KEY,
          deviceId,
        ]);
        return deviceId;
      }),
  };
}
