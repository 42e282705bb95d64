import type { Clock } from '@/lib/services/clock';
import type { NotificationRequest, NotificationResponse, Notifier } from '@/lib/services/notifier';
import { DARK_PALETTE } from '@/theme/palette';
import { FONT } from '@/theme/tokens';
import { createFakeNotifier, type FakeNotifier } from '@dev/fakes/notifier';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 8000;

/**
 * Draws each notification at the top of the page when it fires. `?notifications=denied` or
 * `?notifications=undetermined` sets the permission, and `?platform=android` the phone.
 */
export function createPreviewNotifier(clock: Clock): Notifier {
  const query = new URLSearchParams(location.search);
  const notifier = createFakeNotifier(
    clock,
    query.get('platform') === 'android' ? 'android' : 'ios',
  );
  const permission = query.get('notifications');
  notifier.system.permission =
    permission === 'denied' || permission === 'undetermined' ? permission : 'granted';

  let shownCount = 0;
  setInterval(() => {
    const fired = notifier.listFired();
    fired.slice(shownCount).forEach((request) => showNotification(notifier, request));
    shownCount = fired.length;
  }, POLL_INTERVAL_MS);
  return notifier;
}

function showNotification(notifier: FakeNotifier, request: NotificationRequest) {
  const card = document.createElement('aside');
  card.style.cssText = `position: fixed; z-index: 10000; inset: 8px 8px auto; padding: 4px;
    border-radius: 20px; background: ${DARK_PALETTE.surfaceVariant};`;

  function appendButton(text: string, action: NotificationResponse['action'], style: string) {
    const button = card.appendChild(document.createElement('button'));
    button.textContent = text;
    button.style.cssText = `padding: 12px; border: 0; background: none; text-align: left;
      white-space: pre-line; font: 15px/20px ${FONT.semiBold}; cursor: pointer; ${style}`;
    button.onclick = () => {
      card.remove();
      notifier.respond(request, action);
    };
  }

  const bodyStyle = `width: 100%; color: ${DARK_PALETTE.onSurface};`;
  appendButton(`${request.title}\n${request.body}`, 'open', bodyStyle);
  for (const action of request.actions) {
    const label = notifier.system.labels?.actions[action] ?? action;
    appendButton(label, action, `color: ${DARK_PALETTE.primary};`);
  }
  document.body.append(card);
  setTimeout(() => card.remove(), DISPLAY_DURATION_MS);
}
