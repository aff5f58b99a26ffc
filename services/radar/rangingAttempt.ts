import { base64urlnopad } from '@scure/base';

import type { Unsubscribe, UwbEndReason, UwbMeasurement, UwbSession } from '@/adapters';
import { getErrorCode } from '@/lib/appError';
import { SECOND_MS } from '@/packages/shared';
import type { PrecisionFailure, PrecisionState } from '@/stores/radarStore';

import type { ServiceContext } from '../context';
import { REQUEST_LIFETIME_MS, type RangingChannel, type RangingMessage } from './rangingChannel';

const ATTEMPT_ID_BYTES = 12;
/** Longer than the request timeout, so that a failed write reads as `offline`. */
const ANSWER_TIMEOUT_MS = 12 * SECOND_MS;
const FIRST_MEASUREMENT_TIMEOUT_MS = 12 * SECOND_MS;
const MEASUREMENT_TIMEOUT_MS = 3 * SECOND_MS;

interface RangingAttemptOptions {
  channel: RangingChannel;
  ownUid: string;
  peerUid: string;
  /** The peer's request to answer, or null to send one. */
  request: RangingMessage | null;
  onChange(): void;
}

/** One exchange of parameters with one peer, and the Ultra-Wideband session that follows it. */
export class RangingAttempt {
  readonly id: string;
  readonly peerUid: string;
  /** True if the peer started the attempt. */
  readonly isAnswer: boolean;
  state: PrecisionState = { status: 'connecting' };
  /** The peer's request or answer; null until it arrives. */
  peerMessage: RangingMessage | null;
  /** False once the radio is off for good. `state` then holds the reason. */
  isActive = true;

  private session: UwbSession | null = null;
  private isMessageSent = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly options: RangingAttemptOptions,
  ) {
    this.peerUid = options.peerUid;
    this.isAnswer = options.request !== null;
    this.peerMessage = options.request;
    this.id =
      options.request?.attemptId ??
      base64urlnopad.encode(context.adapters.random.getBytes(ATTEMPT_ID_BYTES));
    this.setFailureTimeout(ANSWER_TIMEOUT_MS, 'no-answer');
    this.sendParameters().catch((error: unknown) => this.handleError(error));
  }

  acceptPeerMessage(message: RangingMessage): void {
    this.peerMessage = message;
    this.startSession().catch((error: unknown) => this.handleError(error));
  }

  fail(status: PrecisionFailure): void {
    if (!this.isActive) return;
    this.stopRadio();
    this.setState({ status });
  }

  close(): void {
    this.stopRadio();
    this.options.channel.withdrawMessage();
  }

  private async sendParameters(): Promise<void> {
    const { appInfo, uwb } = this.context.adapters;
    const { channel, ownUid, peerUid, request } = this.options;
    if (request === null || request.platform === appInfo.platform) {
      const session = await uwb.openSession(ownUid < peerUid ? 'controller' : 'controlee');
      if (!this.isActive) return session.close();
      this.session = session;
    }
    await channel.sendMessage(peerUid, {
      type: this.isAnswer ? 'answer' : 'request',
      attemptId: this.id,
      platform: appInfo.platform,
      parameters: this.session?.localParameters ?? null,
    });
    this.isMessageSent = true;
    await this.startSession();
  }

  /** Starts once this phone's message is acknowledged and the peer's has arrived, in any order. */
  private async startSession(): Promise<void> {
    if (!this.isActive || !this.isMessageSent || this.peerMessage === null) return;
    const { parameters, platform } = this.peerMessage;
    if (
      !this.session ||
      parameters === null ||
      platform !== this.context.adapters.appInfo.platform
    ) {
      return this.fail('incompatible');
    }
    this.setFailureTimeout(FIRST_MEASUREMENT_TIMEOUT_MS, 'signal-lost');
    this.setState({ status: 'connecting' });
    await this.session.start(parameters, {
      onMeasurement: (measurement) => this.handleMeasurement(measurement),
      onEnd: (reason) => this.handleEnd(reason),
    });
  }

  // iOS reveals its permission only through a session's outcome, so these two handlers record it.

  private handleMeasurement(measurement: UwbMeasurement): void {
    this.setFailureTimeout(MEASUREMENT_TIMEOUT_MS, 'signal-lost');
    this.setState({ status: 'measuring', ...measurement });
    this.context.stores.radar.setState({ uwbPermission: 'granted' });
  }

  private handleEnd(reason: UwbEndReason): void {
    if (reason === 'permission-denied') {
      this.context.stores.radar.setState({ uwbPermission: 'denied' });
    }
    this.fail(reason === 'peer-lost' ? 'signal-lost' : reason);
  }

  private handleError(error: unknown): void {
    if (getErrorCode(error) === 'no-connection') return this.fail('offline');
    this.context.reportError('radar.ranging', error);
    this.fail('failed');
  }

  /** Shows `status` after `delayMs`, but recovers from it until `REQUEST_LIFETIME_MS` has passed. */
  private setFailureTimeout(delayMs: number, status: PrecisionFailure): void {
    const { clock } = this.context.adapters;
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimer(delayMs, () => {
      this.cancelTimer = clock.setTimer(REQUEST_LIFETIME_MS - delayMs, () => this.fail(status));
      this.setState({ status });
    });
  }

  private stopRadio(): void {
    this.isActive = false;
    this.cancelTimer?.();
    this.session?.close();
    this.session = null;
  }

  private setState(state: PrecisionState): void {
    this.state = state;
    this.options.onChange();
  }
}
