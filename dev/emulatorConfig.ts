import firebaseJson from '../firebase.json';

/** The Firebase tools never contact Google for a project id that starts with `demo-`. */
export const EMULATOR_OPTIONS = { projectId: 'demo-checkleaf', apiKey: 'demo-api-key' };

export const { auth: AUTH_EMULATOR, firestore: FIRESTORE_EMULATOR } = firebaseJson.emulators;
export const AUTH_EMULATOR_URL = `http://${AUTH_EMULATOR.host}:${AUTH_EMULATOR.port}`;

export const TEST_LOGIN = { email: 'demo@example.com', password: 'checkleaf-demo' };
