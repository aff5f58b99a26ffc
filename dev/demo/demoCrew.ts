import type { Coordinates, LabeledCoordinates, MemberStatus } from '@/lib/model';

export interface DemoMember {
  displayName: string;
  /** The member circles `center` at walking speed. A radius of 0 stands still. */
  center: Coordinates;
  radiusM: number;
  accuracyM: number;
  batteryPercent: number;
  status?: MemberStatus;
  /** The age of every fix, as from a phone whose GPS lags. */
  fixAgeMs?: number;
}

export const DEMO_CREW_NAME = 'Main Stage';

export const DEMO_MEETING_POINT: LabeledCoordinates = {
  lat: 37.7718,
  lon: -122.4572,
  label: 'Left of the sound desk',
};

export const DEMO_ORGANIZER: DemoMember = {
  displayName: 'Sam',
  center: { lat: 37.7694, lon: -122.4565 },
  radiusM: 50,
  accuracyM: 6,
  batteryPercent: 74,
};

export const DEMO_GUESTS: DemoMember[] = [
  {
    displayName: 'Inês R',
    center: { lat: 37.7704, lon: -122.4586 },
    radiusM: 45,
    accuracyM: 10,
    batteryPercent: 55,
    status: 'on-my-way',
  },
  {
    displayName: 'Kofi',
    center: { lat: 37.7712, lon: -122.4606 },
    radiusM: 0,
    accuracyM: 120,
    batteryPercent: 9,
    fixAgeMs: 12 * 60_000,
  },
  {
    displayName: 'Yu',
    center: { lat: 37.7683, lon: -122.4604 },
    radiusM: 35,
    accuracyM: 8,
    batteryPercent: 91,
  },
];
