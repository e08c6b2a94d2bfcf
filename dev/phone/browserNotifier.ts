import { ALERT_COLLAPSE_KEY } from '@evenbrief/core/contract/protocol';

import type { Notifier } from '../../mobile/adapters/alertChecker';
import type { Alert } from '@evenbrief/core/contract/alert';

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; max-width: 420px; margin: auto;
  display: flex; align-items: start; border-radius: 20px; background: #2c2c2e; color: #fff;
  font: 14px/19px system-ui, sans-serif; box-shadow: 0 8px 24px #0006`;
const BUTTON_STYLE = 'all: unset; box-sizing: border-box; padding: 14px 16px; cursor: pointer;';

const handlers = new Set<(alert: Alert) => void>();

function element(tag: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.style.cssText = style;
  made.append(...children);
  return made;
}

/** To see a refusal, run `localStorage.notifications = 'denied'` in the browser's console. */
const isAllowed = async (): Promise<boolean> => localStorage.getItem('notifications') !== 'denied';

const clear = async (): Promise<void> => document.getElementById(ALERT_COLLAPSE_KEY)?.remove();

/** Draws a phone's notification banner over the page. */
export const browserNotifier: Notifier = {
  hasPermission: isAllowed,
  requestPermission: isAllowed,
  clear,

  async show(alert) {
    const headline = element('strong', 'display: block', alert.headline);
    const open = element('button', `${BUTTON_STYLE} flex: 1`, headline, alert.fact ?? '');
    open.onclick = () => handlers.forEach((handler) => handler(alert));
    const dismiss = element('button', BUTTON_STYLE, '✕');
    dismiss.ariaLabel = 'Dismiss the notification';

    const banner = element('aside', BANNER_STYLE, open, dismiss);
    await clear();
    document.body.append(
      Object.assign(banner, { id: ALERT_COLLAPSE_KEY, ariaLabel: 'Notification', onclick: clear })
    );
  },

  async reword(alert) {
    if (document.getElementById(ALERT_COLLAPSE_KEY)) await browserNotifier.show(alert);
  },

  onOpen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
