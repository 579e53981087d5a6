import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Services } from '@/lib/device/Services';
import { checkForDraws } from '@/lib/notifications/notificationSync';

/** Registers the two things that the OS can start: the root view and the background task. */
export function registerApp(services: Services): void {
  services.backgroundTask.defineTask(() => checkForDraws(services));
  registerRootComponent(() => <App services={services} />);
}
