import type { Unsubscribe } from '@/adapters';
import { getErrorCode } from '@/lib/appError';
import { parseInvitationLink } from '@/lib/invitationLink';
import { getLinkKind } from '@/lib/linkKind';
import type { NavigationRequest } from '@/stores/runtimeStores';

import type { ServiceContext } from './context';
import { combineSubscriptions } from './runWhile';
import type { InboxService, PositionLinkService } from './types';

/** A backlog of toasts would cover the map for minutes. */
const MAX_QUEUED_TOASTS = 3;

export interface Inbox extends InboxService {
  /** Turns opened links and tapped notifications into navigation requests. */
  start(): Unsubscribe;
}

export function createInbox(
  { adapters, stores }: ServiceContext,
  positionLinks: PositionLinkService,
): Inbox {
  const inboxStore = stores.inbox;
  let toastCount = 0;

  function requestNavigation(navigationRequest: NavigationRequest): void {
    inboxStore.setState({ navigationRequest });
  }

  function receiveInvitationText(text: string): void {
    inboxStore.setState({ invitation: parseInvitationLink(text) ?? 'malformed' });
  }

  function openPositionLink(url: string): void {
    try {
      requestNavigation({ kind: 'direct', uid: positionLinks.importPositionLink(url) });
    } catch (error) {
      requestNavigation({ kind: 'position-link-error', code: getErrorCode(error) });
    }
  }

  function openLink(url: string): void {
    const linkKind = getLinkKind(url);
    if (linkKind === 'position') openPositionLink(url);
    if (linkKind === 'invitation') {
      receiveInvitationText(url);
      requestNavigation({ kind: 'join' });
    }
  }

  function openNotification(targetUid: string | null): void {
    if (targetUid === null) return;
    inboxStore.setState({ findRequestUid: null });
    requestNavigation({ kind: 'direct', uid: targetUid });
  }

  return {
    receiveInvitationText,
    clearInvitation: () => inboxStore.setState({ invitation: null }),
    clearNavigationRequest: () => inboxStore.setState({ navigationRequest: null }),
    dismissFindRequest: () => inboxStore.setState({ findRequestUid: null }),

    showToast(text) {
      const toast = { id: String(++toastCount), text };
      inboxStore.setState(({ toasts }) => ({
        toasts: [...toasts, toast].slice(-MAX_QUEUED_TOASTS),
      }));
    },

    dismissToast: (id) =>
      inboxStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) })),

    start: () =>
      combineSubscriptions([
        adapters.links.subscribe(openLink),
        adapters.localNotifications.subscribeToTaps(openNotification),
      ]),
  };
}
