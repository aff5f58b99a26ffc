import type { Adapters, Unsubscribe } from '@/adapters';
import { createI18n } from '@/locales/createI18n';

import { createCore } from './createCore';
import { createAdmission } from './crew/admission';
import { createArrivals } from './crew/arrivals';
import { createInvitationService } from './crew/invitations';
import { createMeetingPointService } from './crew/meetingPoint';
import { createMembershipService } from './crew/membership';
import { createNotifications } from './crew/notifications';
import { createPendingLeaves } from './crew/pendingLeaves';
import { createInbox } from './inbox';
import { createAccountService } from './personal/account';
import { createPersonalData } from './personal/personalData';
import { createSearchService } from './personal/search';
import { createSpotService } from './personal/spots';
import { createRadarService } from './radar/createRadarService';
import { combineSubscriptions } from './runWhile';
import { createBackgroundUpdates } from './sharing/backgroundUpdates';
import { createCollection } from './sharing/collection';
import { createDeviceMonitor } from './sharing/deviceState';
import { createOwnFixTracker } from './sharing/ownFix';
import { createPauseControl } from './sharing/pause';
import { createPositionLinkService } from './sharing/positionLinks';
import { createPositionPublisher } from './sharing/positionPublisher';
import { createSharingStatePublisher } from './sharing/sharingStatePublisher';
import { createStatusControl } from './sharing/status';
import { startCrewSync } from './sync/crewSync';
import { startProbing } from './sync/probe';
import type { Services } from './types';

/** Builds one app instance, and starts nothing. */
export function createServices(adapters: Adapters): Services {
  const core = createCore(adapters);
  const { context, connection, createSender, membershipCheck, records, session, time } = core;
  const { stores, reportError } = context;
  const i18n = createI18n(adapters.appInfo.languageTag);

  const personalData = createPersonalData(context, records);
  const positionLinks = createPositionLinkService(context, session);
  const inbox = createInbox(context, positionLinks);
  const notifications = createNotifications(context, inbox, i18n);
  const arrivals = createArrivals(context, createSender, inbox, i18n);
  const pendingLeaves = createPendingLeaves(context, createSender);
  const membership = createMembershipService(context, { ...core, i18n, inbox });
  const admission = createAdmission(context, { ...core, pendingLeaves, membership });
  const radar = createRadarService(context);

  const deviceMonitor = createDeviceMonitor(context);
  const pause = createPauseControl(context, records, session);
  const ownFix = createOwnFixTracker(context);
  const collection = createCollection(context, ownFix, i18n);
  const status = createStatusControl(context, createSender);
  const sharingStatePublisher = createSharingStatePublisher(context, createSender);
  const positionPublisher = createPositionPublisher(context, { ...core, ownFix });
  const backgroundUpdates = createBackgroundUpdates(context, {
    ...core,
    collection,
    deviceMonitor,
    notifications,
    ownFix,
    pause,
    positionPublisher,
    sharingStatePublisher,
    otherSenders: [arrivals, pendingLeaves, status],
  });

  async function probeServer(): Promise<boolean> {
    const hasReply = await membershipCheck.checkMembership();
    if (hasReply) void admission.recoverPendingAdmission();
    return hasReply;
  }

  /** The order matters: the sharing timer is enforced before anything may collect or send. */
  function startAll(): Unsubscribe {
    return combineSubscriptions([
      deviceMonitor.start(),
      time.start(),
      connection.start(),
      pause.start(),
      ownFix.start(),
      collection.start(),
      sharingStatePublisher.start(),
      positionPublisher.start(),
      backgroundUpdates.start(),
      status.start(),
      arrivals.start(),
      pendingLeaves.start(),
      notifications.start(),
      personalData.start(),
      startCrewSync(context, { ...core, notifications }),
      startProbing(context, connection, probeServer),
      radar.start(),
      inbox.start(),
    ]);
  }

  let launch: Promise<void> | null = null;
  let stopAll: Unsubscribe | null = null;
  let isStopped = false;

  async function loadAndStart(): Promise<void> {
    try {
      await Promise.all([deviceMonitor.load(), personalData.load()]);
      const stopSaving = await session.load();
      if (isStopped) stopSaving();
      else stopAll = combineSubscriptions([startAll(), stopSaving]);
    } catch (error) {
      reportError('launch', error);
      launch = null;
      stores.session.setState({ status: 'storage-error' });
    }
  }

  function start(): Promise<void> {
    launch ??= loadAndStart();
    return launch;
  }

  return {
    stores,
    i18n,
    device: adapters,
    account: createAccountService(context, { ...core, i18n, inbox, personalData }),
    admission,
    arrivals,
    inbox,
    invitations: createInvitationService(context),
    meetingPoint: createMeetingPointService(context),
    membership,
    permissions: deviceMonitor,
    positionLinks,
    radar,
    search: createSearchService(context, personalData),
    sharing: pause,
    spots: createSpotService(personalData, adapters.random),
    status,
    reportError,
    start,

    stop() {
      isStopped = true;
      stopAll?.();
      stopAll = null;
    },

    async handleBackgroundFixes(fixes) {
      await start();
      // If storage was unreadable, this update is skipped and the next one loads again.
      if (stopAll) await backgroundUpdates.handleFixes(fixes);
    },
  };
}
