import type { SharingState } from '@/packages/shared';

import type { CrewCredentials, ServiceContext } from '../context';
import { combineSubscriptions, observeStores } from '../runWhile';
import type { CreateSender, Sender } from '../sync/sender';
import { isSharingPaused } from './pause';

/** Keeps the member document's `sharingState` equal to the phone's, across outages and restarts. */
export function createSharingStatePublisher(
  context: ServiceContext,
  createSender: CreateSender,
): Sender {
  const { adapters, stores } = context;
  /** Consecutive attempts to send one state. On a slow network, only late replies acknowledge it. */
  let currentRun: { state: SharingState } | null = null;

  function getSharingState(): SharingState {
    if (isSharingPaused(context)) return 'paused';
    const { foreground } = stores.device.getState().locationPermission;
    return foreground === 'granted' ? 'sharing' : 'none';
  }

  // Each attempt has a higher revision than any before it, so the rules refuse a late one. Starting
  // from the time keeps that true when the last revision was never saved.
  async function sendState(credentials: CrewCredentials, state: SharingState): Promise<void> {
    const revision = Math.max(
      stores.profile.getState().sharingRevision + 1,
      Math.floor(context.getCorrectedNowMs()),
    );
    if (currentRun?.state !== state) currentRun = { state };
    const run = currentRun;
    stores.profile.setState({ sharingRevision: revision, acknowledgedSharingState: null });
    await adapters.crewWriter.writeSharingState(credentials, state, revision);
    if (currentRun === run && context.getCredentials() === credentials) {
      stores.profile.setState({ acknowledgedSharingState: state });
    }
  }

  const sender = createSender({
    getWrite() {
      const credentials = context.getCredentials();
      const state = getSharingState();
      if (!credentials || state === stores.profile.getState().acknowledgedSharingState) return null;
      return () => sendState(credentials, state);
    },
  });

  // In the background no timer delays a retry, so each of a stream of fixes must not start one.
  let lastFlushKey = '';
  function flushOnChange(): void {
    const flushKey = `${getSharingState()} ${stores.profile.getState().acknowledgedSharingState}`;
    if (flushKey === lastFlushKey) return;
    lastFlushKey = flushKey;
    void sender.flush();
  }

  return {
    flush: sender.flush,
    start: () =>
      combineSubscriptions([
        sender.start(),
        observeStores([stores.device, stores.profile], flushOnChange),
        stores.session.subscribe(() => void sender.flush()),
      ]),
  };
}
