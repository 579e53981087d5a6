import type { PushGateway, Services } from './Services';

export function getDrawAnnouncement(isRedrawn: boolean): string {
  return isRedrawn ? 'Names have been drawn again' : 'Names have been drawn';
}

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
    notifyDrawn: (groupId, { name, isRedrawn }) =>
      notifications.showNotification({
        id: `drawn-${groupId}`,
        channel: 'draws',
        title: getDrawAnnouncement(isRedrawn),
        body: `Your match in ${name} is ready. Open your gift when nobody is looking.`,
        groupId,
      }),
  };
}
