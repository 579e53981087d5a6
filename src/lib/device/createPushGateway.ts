import type { PushGateway, Services } from './Services';

/**
 * The gateway without a push vendor. The server reports a draw over the live connection, or the
 * background task finds it, and the phone shows a local notification.
 */
export function createPushGateway({
  notifications,
  random,
}: Pick<Services, 'notifications' | 'random'>): PushGateway {
  return {
    register: async () => ((await notifications.requestPermission()) ? random.createUuid() : null),
    notifyDrawn: (groupId) =>
      notifications.showNotification({
        id: `drawn-${groupId}`,
        channel: 'draws',
        title: 'Names have been drawn',
        body: 'Your match is ready. Find a quiet moment and open your gift.',
        groupId,
      }),
  };
}
