import { emulators } from '@/firebase.json';

// Points firebase-admin, and so the functions that a test runs in its own process, at the emulators.
process.env.GCLOUD_PROJECT = 'demo-thataway';
process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${emulators.auth.host}:${emulators.auth.port}`;
process.env.METADATA_SERVER_DETECTION = 'none';
