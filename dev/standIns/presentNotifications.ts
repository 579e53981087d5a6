import type { LocalNotification } from '@/lib/device/Services';
import { FONTS, PALETTES } from '@/ui/tokens';

import type { StandInStore } from './standInState';

const BANNER_DURATION_MS = 4000;

function createBanner({ title, body }: LocalNotification): HTMLElement {
  const { surfaceMuted, text, scrim } = PALETTES.dark;
  const banner = document.createElement('button');
  banner.dataset.testid = 'system-notification';
  banner.style.cssText = `
    position: fixed; top: 8px; left: 72px; right: 72px; z-index: 10000; padding: 12px 16px;
    border: 0; border-radius: 20px; background: ${surfaceMuted}; color: ${text}; cursor: pointer;
    box-shadow: 0 6px 24px ${scrim}; font: 12px/17px ${FONTS.regular}; text-align: left;`;
  const heading = document.createElement('div');
  heading.style.font = `14px/20px ${FONTS.semibold}`;
  heading.textContent = title;
  banner.append(heading, body);
  return banner;
}

/** Shows each delivered notification over the page, as the OS would. A click is a tap. */
export function presentNotifications(store: StandInStore): void {
  store.subscribe(({ shownNotifications }, previousState) => {
    const notification = shownNotifications.at(-1);
    if (!notification || shownNotifications === previousState.shownNotifications) return;
    const banner = createBanner(notification);
    banner.onclick = () => {
      banner.remove();
      store.setState({ tappedGroupId: notification.groupId });
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
}
