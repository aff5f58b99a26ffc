import type { i18n } from 'i18next';

import { AppError } from '@/lib/appError';
import { DEFAULT_PROFILE } from '@/stores/profileStore';

import type { ServiceContext } from '../context';
import type { MembershipCheck } from '../crew/membershipCheck';
import type { Session } from '../crew/session';
import type { Records } from '../storage/records';
import { isTransportFailure } from '../sync/requests';
import type { AccountService, InboxService } from '../types';
import type { PersonalData } from './personalData';

interface Dependencies {
  i18n: i18n;
  inbox: InboxService;
  membershipCheck: MembershipCheck;
  personalData: PersonalData;
  records: Records;
  session: Session;
}

export function createAccountService(
  context: ServiceContext,
  { i18n: { t }, inbox, membershipCheck, personalData, records, session }: Dependencies,
): AccountService {
  const { adapters, stores } = context;

  async function signOut(): Promise<void> {
    await adapters.auth.signOut();
    stores.connection.setState({ signedInUid: null });
  }

  async function deleteServerData(): Promise<void> {
    try {
      await context.callFunction('deleteAccount', {});
    } catch (error) {
      if (isTransportFailure(error)) {
        membershipCheck.recordUnansweredDeletion(() =>
          inbox.showToast(t('settings:deleteAccount.incomplete')),
        );
      }
      throw error;
    }
  }

  /** Attempts every step, even if one fails. */
  async function wipeLocalData(): Promise<void> {
    stores.inbox.setState({ invitation: null });
    const results = await Promise.allSettled([
      session.wipeCrew({
        ...DEFAULT_PROFILE,
        createdAtMs: context.getCorrectedNowMs(),
        clockOffsetMs: stores.profile.getState().clockOffsetMs,
      }),
      personalData.wipe(),
      records.pendingAdmission.remove(),
      records.pauseMarker.remove(),
      adapters.mapTileCache.clear(),
      signOut(),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw new AppError('storage-failure', { cause: failure.reason });
  }

  return {
    async deleteAccount() {
      await membershipCheck.runWithoutWipe(async () => {
        await deleteServerData();
        await wipeLocalData();
      });
      // Any request signs in, which creates the new guest account.
      void membershipCheck.checkMembership();
    },

    setAppearance: (appearance) => stores.profile.setState({ appearance }),

    dismissSetupCard: () => stores.profile.setState({ isSetupCardDismissed: true }),
  };
}
