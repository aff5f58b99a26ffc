export const CREWS_COLLECTION = 'crews';
export const INVITATIONS_COLLECTION = 'invitations';
export const MEETING_POINT_DOCUMENT_ID = 'current';

export const CREW_SUBCOLLECTIONS = [
  'members',
  'locations',
  'meetingPoints',
  'arrivals',
  'notifications',
  'rangingSessions',
] as const;

export type CrewSubcollection = (typeof CREW_SUBCOLLECTIONS)[number];

export function getCrewPath(crewId: string): string {
  return `${CREWS_COLLECTION}/${crewId}`;
}

export function getSubcollectionPath(crewId: string, subcollection: CrewSubcollection): string {
  return `${getCrewPath(crewId)}/${subcollection}`;
}

export function getDocumentPath(
  crewId: string,
  subcollection: CrewSubcollection,
  documentId: string,
): string {
  return `${getSubcollectionPath(crewId, subcollection)}/${documentId}`;
}

export function getInvitationPath(token: string): string {
  return `${INVITATIONS_COLLECTION}/${token}`;
}
