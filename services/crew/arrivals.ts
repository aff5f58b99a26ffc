import { base64urlnopad } from '@scure/base';
import type { i18n } from 'i18next';

import { isArrivalAtMeetingPoint } from '@/lib/memberActivity';
import type { Arrival } from '@/lib/model';
import { MEETING_TARGET, MINUTE_MS } from '@/packages/shared';

import type { CrewCredentials, ServiceContext } from '../context';
import { combineSubscriptions, observeStores } from '../runWhile';
import type { CreateSender, Sender } from '../sync/sender';
import type { ArrivalService, InboxService } from '../types';

const ARRIVAL_ID_BYTES = 16;
const MAX_PENDING_AGE_MS = 10 * MINUTE_MS;

export function createArrivals(
  context: ServiceContext,
  createSender: CreateSender,
  inbox: InboxService,
  { t }: i18n,
): ArrivalService & Sender {
  const { adapters, stores } = context;

  function isObsolete(arrival: Arrival): boolean {
    const { meetingPoint, members } = stores.crew.getState();
    // A time far in the future means that the clock was set back, so the true age is unknown.
    if (Math.abs(context.getCorrectedNowMs() - arrival.atMs) > MAX_PENDING_AGE_MS) return true;
    return !isArrivalAtMeetingPoint(arrival, meetingPoint) && !(arrival.target in members);
  }

  async function sendArrival(credentials: CrewCredentials, arrival: Arrival): Promise<void> {
    const { arrivalId, target, meetingPointSetAtMs } = arrival;
    await adapters.crewWriter.writeArrival(credentials, { arrivalId, target, meetingPointSetAtMs });
    const { arrivals, pendingArrival } = stores.crew.getState();
    if (pendingArrival !== arrival) return;
    stores.crew.setState({
      pendingArrival: null,
      arrivals: { ...arrivals, [credentials.uid]: arrival },
    });
    inbox.showToast(t('notifications:arrival.sent'));
  }

  const sender = createSender({
    getWrite() {
      const credentials = context.getCredentials();
      const { pendingArrival } = stores.crew.getState();
      if (!credentials || !pendingArrival || isObsolete(pendingArrival)) return null;
      return () => sendArrival(credentials, pendingArrival);
    },
  });

  function discardObsoleteArrival(): void {
    const { pendingArrival } = stores.crew.getState();
    if (pendingArrival && isObsolete(pendingArrival))
      stores.crew.setState({ pendingArrival: null });
  }

  return {
    flush: sender.flush,

    recordArrival(target) {
      const { meetingPoint } = stores.crew.getState();
      stores.crew.setState({
        pendingArrival: {
          arrivalId: base64urlnopad.encode(adapters.random.getBytes(ARRIVAL_ID_BYTES)),
          target,
          meetingPointSetAtMs: target === MEETING_TARGET ? (meetingPoint?.setAtMs ?? null) : null,
          atMs: context.getCorrectedNowMs(),
        },
      });
      if (stores.connection.getState().isOffline) {
        inbox.showToast(t('notifications:arrival.pending'));
      }
      void sender.flush();
    },

    start: () =>
      combineSubscriptions([
        observeStores([stores.crew, stores.time], discardObsoleteArrival),
        sender.start(),
      ]),
  };
}
