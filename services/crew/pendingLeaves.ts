import type { Membership } from '@/stores/profileStore';

import type { ServiceContext } from '../context';
import { combineSubscriptions } from '../runWhile';
import type { CreateSender, Sender } from '../sync/sender';

/** Tells the server about crews that this phone has left, across outages and restarts. */
export interface PendingLeaves extends Sender {
  /** Completes any leave of `crewId`, which would otherwise undo a rejoin. Rejects on failure. */
  completeLeave(crewId: string): Promise<void>;
}

export function createPendingLeaves(
  context: ServiceContext,
  createSender: CreateSender,
): PendingLeaves {
  const { adapters, stores } = context;

  // Under a changed uid the server finds no such membership, and succeeds without a change.
  async function sendLeave(leave: Membership): Promise<void> {
    const { crewId, joinedAtMs } = leave;
    await adapters.callables.call('leaveCrew', { crewId, joinedAtMs });
    stores.profile.setState(({ pendingLeaves }) => ({
      pendingLeaves: pendingLeaves.filter((other) => other !== leave),
    }));
  }

  const sender = createSender({
    getWrite() {
      const [leave] = stores.profile.getState().pendingLeaves;
      return leave ? () => sendLeave(leave) : null;
    },
  });

  return {
    flush: sender.flush,

    async completeLeave(crewId) {
      for (const leave of stores.profile.getState().pendingLeaves) {
        if (leave.crewId === crewId) await context.sendRequest(() => sendLeave(leave));
      }
    },

    start: () =>
      combineSubscriptions([
        sender.start(),
        stores.profile.subscribe((current, previous) => {
          if (current.pendingLeaves !== previous.pendingLeaves) void sender.flush();
        }),
      ]),
  };
}
