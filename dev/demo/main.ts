import { systemClock } from '@/adapters/device/clock';
import { createEmulatorBackend } from '@/dev/emulators';
import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { offsetCoordinates } from '@/lib/geo';
import { parseInvitationLink } from '@/lib/invitationLink';
import type { Coordinates } from '@/lib/model';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import {
  DEMO_CREW_NAME,
  DEMO_GUESTS,
  DEMO_MEETING_POINT,
  DEMO_ORGANIZER,
  type DemoMember,
} from './demoCrew';

// Simulated members: each is the app's real services on a fake device, connected to the emulators.

const WALKING_SPEED_M_PER_S = 1.2;
const FIX_INTERVAL_MS = 2000;

function computePosition({ center, radiusM }: DemoMember, nowMs: number): Coordinates {
  if (radiusM === 0) return center;
  const angleRad = (WALKING_SPEED_M_PER_S * nowMs) / 1000 / radiusM;
  return offsetCoordinates(center, radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad));
}

async function startPhone(member: DemoMember): Promise<Services> {
  const device = createFakeDevice({
    clock: systemClock,
    location: { foreground: 'granted', position: null, accuracyM: member.accuracyM },
  });
  device.battery.setState({ percent: member.batteryPercent });
  const services = createServices({
    ...device,
    ...createEmulatorBackend({ appName: member.displayName }),
  });
  await services.start();

  setInterval(() => {
    const nowMs = Date.now();
    const timestampMs = nowMs - (member.fixAgeMs ?? 0);
    device.location.emitFix({ ...computePosition(member, nowMs), timestampMs });
  }, FIX_INTERVAL_MS);

  const unsubscribe = services.stores.device.subscribe(({ ownFix }) => {
    if (!ownFix) return;
    unsubscribe();
    if (member.status) services.status.setStatus(member.status);
  });
  return services;
}

async function startDemoCrew(): Promise<string> {
  const organizer = await startPhone(DEMO_ORGANIZER);
  await organizer.admission.createCrew({
    crewName: DEMO_CREW_NAME,
    displayName: DEMO_ORGANIZER.displayName,
  });
  await organizer.meetingPoint.setMeetingPoint(DEMO_MEETING_POINT);
  await organizer.invitations.loadInvitation();

  const { invitation } = organizer.stores.crew.getState();
  const link = invitation && organizer.invitations.buildLink(invitation.token);
  const secret = link && parseInvitationLink(link);
  if (!secret) throw new Error('loadInvitation produced no valid invitation link');

  for (const member of DEMO_GUESTS) {
    const guest = await startPhone(member);
    await guest.admission.joinCrew(secret, member.displayName);
  }
  return link;
}

void startDemoCrew().then((link) => console.log(`Invitation: ${link}`));
