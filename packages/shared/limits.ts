const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export { SECOND_MS, MINUTE_MS, HOUR_MS, DAY_MS };

export const FUNCTIONS_REGION = 'us-central1';

export const MAX_CREW_MEMBERS = 50;
export const MAX_ORGANIZED_CREWS = 10;

export const MAX_CREW_NAME_GRAPHEMES = 40;
export const MAX_DISPLAY_NAME_GRAPHEMES = 24;
export const MAX_LABEL_GRAPHEMES = 40;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_SEARCH_RESULTS = 200;
export const MAX_PASTED_TEXT_LENGTH = 10_000;

/** Upper bound of an encrypted name or meeting point. `firestore.rules` repeats these three sizes. */
export const MAX_TEXT_ENVELOPE_BYTES = 2048;
export const MAX_POSITION_ENVELOPE_BYTES = 64;
export const MAX_RANGING_ENVELOPE_BYTES = 4096;

export const CREW_ID_BYTES = 16;
export const CREW_KEY_BYTES = 32;
export const INVITATION_TOKEN_BYTES = 16;
export const KEY_SALT_BYTES = 16;

export const INVITATION_LIFETIME_MS = DAY_MS;
export const MIN_LOCATION_WRITE_INTERVAL_MS = SECOND_MS;
export const MIN_FIND_REQUEST_INTERVAL_MS = MINUTE_MS;
