import type { UwbObserver, UwbRadio, UwbSession } from '@/adapters';
import { UwbRanging } from '@/modules/uwb-ranging';

import { ignoreError } from '../ignoreError';
import { toPermissionStatus } from '../permissionStatus';

function createSession(sessionId: number, localParameters: string): UwbSession {
  let subscriptions: { remove(): void }[] = [];

  function subscribeObserver(observer: UwbObserver): void {
    subscriptions = [
      UwbRanging.addListener('onMeasurement', (event) => {
        if (event.sessionId !== sessionId) return;
        observer.onMeasurement({
          distanceM: event.distanceM,
          azimuthDeg: event.azimuthDeg ?? null,
        });
      }),
      UwbRanging.addListener('onSessionEnd', (event) => {
        if (event.sessionId === sessionId) observer.onEnd(event.reason);
      }),
    ];
  }

  return {
    localParameters,
    start(peerParameters, observer) {
      subscribeObserver(observer);
      return UwbRanging.startSession(sessionId, peerParameters);
    },
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      UwbRanging.closeSession(sessionId).catch(ignoreError);
    },
  };
}

export function createUwbRadio(): UwbRadio {
  let sessionCount = 0;
  return {
    isSupported: () => UwbRanging.isSupported(),
    getPermission: async () => toPermissionStatus(await UwbRanging.getPermission()),
    requestPermission: async () => toPermissionStatus(await UwbRanging.requestPermission()),
    async openSession(role) {
      sessionCount += 1;
      const sessionId = sessionCount;
      const localParameters = await UwbRanging.openSession(sessionId, role === 'controller');
      return createSession(sessionId, localParameters);
    },
  };
}
