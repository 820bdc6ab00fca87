import type { LocalNotification } from '../../src/services/NotificationScheduler';
import type { FakeNotificationScheduler } from '../../test/fakes/FakeNotificationScheduler';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `position: absolute; inset: 12px 12px auto; padding: 14px 18px; border: 0;
  border-radius: 20px; background: #3a405a; color: #fff; font: 500 15px/21px Inter;
  text-align: start; white-space: pre-line`;

function showBanner({ title, body }: LocalNotification, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.getElementById('phone')?.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws each notification of `scheduler` over the preview when it is due. Returns `scheduler`. */
export function showNotificationsAsBanners(
  scheduler: FakeNotificationScheduler,
): FakeNotificationScheduler {
  setInterval(() => {
    for (const notification of scheduler.deliverDueNotifications()) {
      showBanner(notification, () => scheduler.emitTap());
    }
  }, POLL_INTERVAL_MS);
  return scheduler;
}
