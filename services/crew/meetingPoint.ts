import type { MeetingPoint } from '@/lib/model';

import { requireCredentials, type CrewCredentials, type ServiceContext } from '../context';
import { createMeetingPointCipher } from '../payloads';
import type { MeetingPointService } from '../types';

export function createMeetingPointService(context: ServiceContext): MeetingPointService {
  const { adapters, stores } = context;

  /** Shows `meetingPoint` once `write` is acknowledged, unless the listener was quicker. */
  async function sendChange(
    meetingPoint: MeetingPoint | null,
    write: (credentials: CrewCredentials) => Promise<void>,
  ): Promise<void> {
    const credentials = requireCredentials(context);
    const previous = stores.crew.getState().meetingPoint;
    await context.sendRequest(() => write(credentials));
    const isUnchanged = stores.crew.getState().meetingPoint === previous;
    if (isUnchanged && context.getCredentials() === credentials) {
      stores.crew.setState({ meetingPoint });
    }
  }

  return {
    setMeetingPoint: ({ lat, lon, label }) =>
      sendChange({ lat, lon, label, setAtMs: context.getCorrectedNowMs() }, (credentials) => {
        const cipher = createMeetingPointCipher(credentials);
        const encPayload = cipher.encrypt({ lat, lon, label }, adapters.random);
        return adapters.crewWriter.writeMeetingPoint(credentials, encPayload);
      }),

    clearMeetingPoint: () =>
      sendChange(null, (credentials) => adapters.crewWriter.deleteMeetingPoint(credentials)),
  };
}
