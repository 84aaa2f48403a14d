import { deleteApp, getApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { seedEmptyStore } from '../../dev/samples/seedEmptyStore';
import { BackendError } from '../../src/services/backend';
import type { AppStore } from '../../src/store';
import { selectTables } from '../../src/store/slices/records';
import { setUser } from '../../src/store/slices/sync';
import { syncRecords } from '../../src/store/sync/synchronize';
import { authenticateUser } from '../../src/store/sync/user';
import { COLLECTION_NAMES, type ChangeSet } from '../../src/types/records';
import { createFakeServices, createMemoryStore } from './fakeServices';
import { launchStore } from './testStore';

/** Receives a function that sends the real request, and may delay, drop or fail it. */
type Interceptor = (sendRequest: () => Promise<unknown>) => Promise<unknown>;

export const createOfflineError = () => new BackendError('offline', 'injected network failure');

/** The real store and Firebase adapters against the emulators, with faults between the two. */
export class SyncDevice {
  readonly name = randomUUID();
  readonly backend = createEmulatorBackend(this.name, app => initializeAuth(app));
  readonly services = createFakeServices();
  readonly requestLog: string[] = [];
  interceptors: Record<string, Interceptor> = {};
  store: AppStore;
  private unsubscribeAuth = () => {};

  async launchApp(records: ChangeSet = {}) {
    await seedEmptyStore(this.services.keyValueStore, () => records);
    const remoteStore = Object.fromEntries(
      Object.entries(this.backend.remoteStore).map(([methodName, method]) => [
        methodName,
        (...args) => {
          this.requestLog.push(methodName);
          const sendRequest = () => method(...args);
          return this.interceptors[methodName]?.(sendRequest) ?? sendRequest();
        },
      ]),
    );
    const auth = {
      ...this.backend.auth,
      subscribe: listener => (this.unsubscribeAuth = this.backend.auth.subscribe(listener)),
    };
    this.store = await launchStore({ ...this.services, backend: { auth, remoteStore } });
    await new Promise(resolve => this.backend.auth.subscribe(resolve));
    return this;
  }

  /** Applies `interceptor` to the next call of `methodName` only. */
  interceptOnce(methodName: string, interceptor: Interceptor) {
    this.interceptors[methodName] = sendRequest => {
      delete this.interceptors[methodName];
      return interceptor(sendRequest);
    };
  }

  async authenticateAndSync(method: 'signIn' | 'signUp', credentials) {
    await this.store.dispatch(authenticateUser(method, credentials));
    await this.syncRecords();
  }

  syncRecords() {
    return this.store.dispatch(syncRecords());
  }

  /** Discards the running store and launches another on what has been written so far. */
  async restartApp() {
    this.services.keyValueStore = createMemoryStore(this.services.keyValueStore.values);
    this.stopStore();
    await this.launchApp();
  }

  async closeDevice() {
    this.stopStore();
    await deleteApp(getApp(this.name));
  }

  /** Returns every record by id, deleted ones included. */
  readRecords() {
    const tables = selectTables(this.store.getState());
    return Object.fromEntries(
      COLLECTION_NAMES.flatMap(name => tables[name].flat().map(record => [record.id, record])),
    );
  }

  private stopStore() {
    this.unsubscribeAuth();
    this.store.dispatch(setUser(null));
  }
}
