import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/queryKeys';
import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/lib/device/Services';
import { getNotificationSync } from '@/lib/notifications/notificationSync';

interface NotificationPermission {
  /** Undefined while loading. Every query is read again on return to the foreground. */
  permission: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const services = useServices();
  const { notifications } = services;
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission(),
    queryFn: () => notifications.getPermission(),
  });

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
    await getNotificationSync(services).syncNotifications();
  }

  return { permission, requestPermission };
}
