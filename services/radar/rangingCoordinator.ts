import type { Unsubscribe } from '@/adapters';

import type { CrewCredentials, ServiceContext } from '../context';
import { combineSubscriptions } from '../runWhile';
import { RangingAttempt } from './rangingAttempt';
import { createRangingChannel, type ReceivedMessage } from './rangingChannel';

export interface RangingCoordinator {
  /** Starts precision finding with the target, unless it already runs. */
  findTarget(): void;
  dismissSeeker(): void;
  stop: Unsubscribe;
}

/**
 * Decides which attempt runs, since a phone ranges with one peer at a time, and keeps `precision`
 * and `seekerUid` in the radar store up to date.
 */
export function startRangingCoordinator(
  context: ServiceContext,
  credentials: CrewCredentials,
): RangingCoordinator {
  const { connection, radar, time } = context.stores;
  const channel = createRangingChannel(context, credentials);
  /** By author: the request that an attempt has consumed. */
  const handledAttemptIds = new Map<string, string>();
  let dismissedAttemptId: string | null = null;
  let messages: ReceivedMessage[] = [];
  let attempt: RangingAttempt | null = null;

  function isUnexpiredRequest(message: ReceivedMessage): boolean {
    return message.type === 'request' && context.getCorrectedNowMs() < message.expiresAtMs;
  }

  function isPendingRequest(message: ReceivedMessage): boolean {
    const isHandled = handledAttemptIds.get(message.authorUid) === message.attemptId;
    return isUnexpiredRequest(message) && !isHandled;
  }

  function closeAttempt(): void {
    attempt?.close();
    attempt = null;
  }

  function startAttempt(peerUid: string, request: ReceivedMessage | null): void {
    closeAttempt();
    if (request) handledAttemptIds.set(peerUid, request.attemptId);
    const options = { channel, ownUid: credentials.uid, peerUid, request, onChange: reconcile };
    attempt = new RangingAttempt(context, options);
  }

  function followPeerMessage(current: RangingAttempt): void {
    const message = messages.find(({ authorUid }) => authorUid === current.peerUid);
    if (current.peerMessage === null) {
      // When both phones start at once, each request serves as the answer to the other.
      const isReply = message && (message.attemptId === current.id || isPendingRequest(message));
      if (!current.isActive || !isReply) return;
      handledAttemptIds.set(current.peerUid, message.attemptId);
      current.acceptPeerMessage(message);
    } else if (message?.attemptId !== current.peerMessage.attemptId) {
      if (current.peerMessage.type === 'answer') return current.fail('signal-lost');
      // The peer has stopped looking. If they are the target, `idle` starts a request from here.
      closeAttempt();
      if (current.peerUid === radar.getState().targetUid) {
        radar.setState({ precision: { status: 'idle' } });
      }
    }
  }

  function answerPendingRequest(): void {
    // Without the permission, starting a session would show a prompt that the user did not ask for.
    const isPermitted = radar.getState().uwbPermission === 'granted';
    const { platform } = context.adapters.appInfo;
    const request = messages.find(
      (message) => isPendingRequest(message) && (isPermitted || message.platform !== platform),
    );
    if (request) startAttempt(request.authorUid, request);
  }

  function findSeekerRequest(): ReceivedMessage | undefined {
    const rangingUid = attempt?.isActive ? attempt.peerUid : null;
    return messages.find(
      (message) =>
        message.type === 'request' &&
        message.attemptId !== dismissedAttemptId &&
        (isUnexpiredRequest(message) || message.authorUid === rangingUid),
    );
  }

  function reconcile(): void {
    if (attempt) followPeerMessage(attempt);
    if (!attempt?.isActive) answerPendingRequest();
    const { precision, targetUid } = radar.getState();
    radar.setState({
      precision: attempt?.peerUid === targetUid ? attempt.state : precision,
      seekerUid: findSeekerRequest()?.authorUid ?? null,
    });
  }

  function findTarget(): void {
    const { targetUid } = radar.getState();
    if (targetUid === null) return;
    const isRunning =
      attempt?.peerUid === targetUid && ['connecting', 'measuring'].includes(attempt.state.status);
    if (isRunning) return reconcile();
    if (connection.getState().isOffline) {
      closeAttempt();
      return radar.setState({ precision: { status: 'offline' } });
    }
    startAttempt(targetUid, null);
    reconcile();
  }

  function handleTargetChange(previousTargetUid: string | null): void {
    if (attempt?.peerUid === previousTargetUid && !attempt.isAnswer) closeAttempt();
    reconcile();
  }

  const unsubscribe = combineSubscriptions([
    channel.observeMessages((receivedMessages) => {
      messages = receivedMessages;
      reconcile();
    }),
    // A request expires without a snapshot.
    time.subscribe(() => messages.length > 0 && reconcile()),
    connection.subscribe(({ isOffline }, previous) => {
      const isRestored = previous.isOffline && !isOffline;
      if (isRestored && radar.getState().precision.status === 'offline') findTarget();
    }),
    radar.subscribe((state, previous) => {
      if (state.targetUid !== previous.targetUid) handleTargetChange(previous.targetUid);
    }),
  ]);

  return {
    findTarget,
    dismissSeeker() {
      dismissedAttemptId = findSeekerRequest()?.attemptId ?? null;
      reconcile();
    },
    stop() {
      unsubscribe();
      closeAttempt();
      radar.setState({ precision: { status: 'idle' }, seekerUid: null });
    },
  };
}
