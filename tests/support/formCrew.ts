import { parseInvitationLink } from '@/lib/invitationLink';
import type { Services } from '@/services/types';

/** Creates a crew on the first of `phones`, which the others join in order. */
export async function formCrew(phones: { services: Services }[]): Promise<void> {
  const [organizer, ...guests] = phones.map((phone) => phone.services);
  if (!organizer) throw new Error('phones is empty');
  await organizer.admission.createCrew({ crewName: 'Main Stage', displayName: 'Member 0' });
  await organizer.invitations.loadInvitation();

  const { invitation } = organizer.stores.crew.getState();
  const secret =
    invitation && parseInvitationLink(organizer.invitations.buildLink(invitation.token));
  if (!secret) throw new Error('loadInvitation produced no valid invitation link');
  for (const [index, guest] of guests.entries()) {
    await guest.admission.joinCrew(secret, `Member ${index + 1}`);
  }
}
