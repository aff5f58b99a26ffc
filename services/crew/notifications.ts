import type { i18n } from 'i18next';

import type { CrewNotification, NotificationQuery, Unsubscribe } from '@/adapters';
import { MINUTE_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';
import { isTransportFailure } from '../sync/requests';
import type { InboxService } from '../types';

/** Anything older is no longer news: the map already shows its outcome. */
const MAX_NOTIFICATION_AGE_MS = 10 * MINUTE_MS;

/** Shows each notification once, never to its author: in the app, or else as a system one. */
export interface Notifications {
  listen(crewId: string): Unsubscribe;
  /** For the background task, where no listener runs. Never rejects. */
  poll(): Promise<void>;
  start(): Unsubscribe;
}

export function createNotifications(
  context: ServiceContext,
  inbox: InboxService,
  { t }: i18n,
): Notifications {
  const { adapters, stores } = context;
  /** Tells apart notifications that share the cursor's millisecond. */
  let idsAtCursor: string[] = [];

  function buildQuery(crewId: string): NotificationQuery {
    const oldestMs = context.getCorrectedNowMs() - MAX_NOTIFICATION_AGE_MS;
    return { crewId, afterMs: Math.max(stores.profile.getState().notificationCursorMs, oldestMs) };
  }

  /** Returns false if `notification` has been handled before. */
  function advanceCursor({ id, createdAtMs }: CrewNotification): boolean {
    const { notificationCursorMs } = stores.profile.getState();
    if (createdAtMs > notificationCursorMs) {
      idsAtCursor = [id];
      stores.profile.setState({ notificationCursorMs: createdAtMs });
      return true;
    }
    const isSibling =
      createdAtMs === notificationCursorMs && idsAtCursor.length > 0 && !idsAtCursor.includes(id);
    if (isSibling) idsAtCursor.push(id);
    return isSibling;
  }

  function showNotification({ type, uid }: CrewNotification): void {
    const { members, name: crewName } = stores.crew.getState();
    const name = members[uid]?.displayName ?? t('notifications:someone');
    const text = t(`notifications:crew.${type}`, { name });
    const { isForeground, notificationPermission } = stores.device.getState();

    if (type === 'find-request') stores.inbox.setState({ findRequestUid: uid });
    if (isForeground) {
      if (type === 'find-request') adapters.haptics.play('warning');
      else inbox.showToast(text);
    } else if (notificationPermission === 'granted') {
      adapters.localNotifications
        .show({
          title: crewName ?? t('notifications:defaultTitle'),
          body: text,
          targetUid: type === 'find-request' ? uid : null,
        })
        .catch((error: unknown) => context.reportError('show-notification', error));
    }
  }

  return {
    listen: (crewId) => adapters.notifier.register(buildQuery(crewId)),

    async poll() {
      const credentials = context.getCredentials();
      if (!credentials || stores.device.getState().notificationPermission !== 'granted') return;
      try {
        await context.sendRequest(() => adapters.notifier.poll(buildQuery(credentials.crewId)));
      } catch (error) {
        if (!isTransportFailure(error)) context.reportError('poll-notifications', error);
      }
    },

    start: () =>
      adapters.notifier.onMessage((notification) => {
        const credentials = context.getCredentials();
        if (!credentials || !advanceCursor(notification)) return;
        if (notification.uid !== credentials.uid) showNotification(notification);
      }),
  };
}
