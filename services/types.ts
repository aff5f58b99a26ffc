import type { i18n } from 'i18next';

import type { DeviceAdapters, RawFix } from '@/adapters';
import type {
  Appearance,
  Coordinates,
  InvitationSecret,
  LabeledCoordinates,
  MemberStatus,
  SharingDuration,
} from '@/lib/model';
import type { Place } from '@/packages/shared';
import type { Stores } from '@/stores/createStores';

import type { RadarService } from './radar/createRadarService';

// What screens can do. Every promise rejects with an `AppError`, and a failure changes nothing.

export interface InvitationPreview {
  crewId: string;
  crewName: string;
  memberCount: number;
  /**
   * `current`: already in this crew, so open the map. `rejoin`: the saved crew, whose key or uid
   * was lost. `switch`: joining leaves the current crew.
   */
  relation: 'new' | 'current' | 'rejoin' | 'switch';
}

export interface AdmissionService {
  createCrew(input: { crewName: string; displayName: string }): Promise<void>;
  previewInvitation(secret: InvitationSecret): Promise<InvitationPreview>;
  joinCrew(secret: InvitationSecret, displayName: string): Promise<void>;
}

export interface MembershipService {
  /** Wipes at once, also offline. An organizer's role passes to the longest-joined member. */
  leaveCrew(): Promise<void>;
  deleteCrew(): Promise<void>;
  removeMember(uid: string): Promise<void>;
  transferOrganizerRole(uid: string): Promise<void>;
  changeDisplayName(displayName: string): Promise<void>;
  dismissCrewEndReason(): void;
}

/** For the organizer. Each call updates `invitation` in the crew store. */
export interface InvitationService {
  /** Fetches the newest invitation, and creates the crew's first. */
  loadInvitation(): Promise<void>;
  /** Creates a new link after an expiry or a stop. */
  renewInvitation(): Promise<void>;
  replaceInvitation(): Promise<void>;
  stopInvitations(): Promise<void>;
  buildLink(token: string): string;
}

export interface SharingService {
  /** Takes effect at once. Rejects with `storage-failure`, still paused, if it was not saved. */
  pauseSharing(): Promise<void>;
  resumeSharing(): Promise<void>;
  setSharingDuration(duration: SharingDuration): void;
}

export interface StatusService {
  /** Null clears the status. Throws `sharing-paused` or `no-position`. */
  setStatus(status: MemberStatus | null): void;
}

export interface PositionLinkService {
  /** Opens the share sheet. Rejects with `sharing-paused` or `no-position`. */
  sharePositionLink(): Promise<void>;
  /** Updates the author's marker and returns their uid. Throws a `position-link-…` code. */
  importPositionLink(text: string): string;
}

/** Each request opens system settings instead when the system would show no prompt. */
export interface PermissionService {
  /** Also resolves approximate location and disabled location services. */
  requestLocationPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export interface MeetingPointService {
  setMeetingPoint(meetingPoint: LabeledCoordinates): Promise<void>;
  clearMeetingPoint(): Promise<void>;
}

export interface ArrivalService {
  /** `target` is `MEETING_TARGET` or a uid. It shows as `pendingArrival` until acknowledged. */
  recordArrival(target: string): void;
}

export interface SearchService {
  /** Best match first; equally good matches nearest first. */
  searchPlaces(query: string): Promise<Place[]>;
  geocodeAddress(address: string): Promise<Coordinates[]>;
  addHistoryEntry(text: string): Promise<void>;
  clearHistory(): Promise<void>;
}

export interface SpotService {
  addSpot(spot: LabeledCoordinates): Promise<void>;
  renameSpot(id: string, label: string): Promise<void>;
  deleteSpot(id: string): Promise<void>;
}

export interface InboxService {
  /** Parses scanned or pasted text into the inbox's `invitation`. The caller opens Join. */
  receiveInvitationText(text: string): void;
  clearInvitation(): void;
  clearNavigationRequest(): void;
  showToast(text: string): void;
  dismissToast(id: string): void;
  dismissFindRequest(): void;
}

export interface AccountService {
  deleteAccount(): Promise<void>;
  setAppearance(appearance: Appearance): void;
  dismissSetupCard(): void;
}

/** The adapters that screens use directly, because they involve no application logic. */
export type ScreenAdapters = Pick<
  DeviceAdapters,
  'appInfo' | 'clipboard' | 'display' | 'haptics' | 'shareSheet' | 'systemSettings'
>;

export interface Services {
  stores: Stores;
  i18n: i18n;
  device: ScreenAdapters;

  account: AccountService;
  admission: AdmissionService;
  arrivals: ArrivalService;
  inbox: InboxService;
  invitations: InvitationService;
  meetingPoint: MeetingPointService;
  membership: MembershipService;
  permissions: PermissionService;
  positionLinks: PositionLinkService;
  radar: RadarService;
  search: SearchService;
  sharing: SharingService;
  spots: SpotService;
  status: StatusService;

  /**
   * Loads saved state and starts whatever should run, without waiting for the network. It never
   * rejects, and a repeated call does nothing unless the last ended in `storage-error`.
   */
  start(): Promise<void>;
  /** Ends every subscription and timer, as a process exit does. The background task stays. */
  stop(): void;
  /** The body of the background location task. Resolves when its requests have settled. */
  handleBackgroundFixes(fixes: RawFix[]): Promise<void>;
  reportError(operation: string, error: unknown): void;
}
