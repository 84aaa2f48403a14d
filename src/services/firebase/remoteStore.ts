import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore/lite';
import { COLLECTION_NAMES } from '../../types/records';
import type { RemoteHead, RemoteStore } from '../backend';
import { toDocumentData, toRecord } from './documents';
import { sendRequest } from './sendRequest';

const PAGE_SIZE = 300;

export function createRemoteStore(firestore: Firestore): RemoteStore {
  const getHeadReference = (userId: string): DocumentReference => doc(firestore, 'users', userId);

  return {
    async readHead(userId) {
      const snapshot = await sendRequest(getDoc(getHeadReference(userId)));
      return snapshot.exists() ? (snapshot.data() as RemoteHead) : null;
    },

    async readPage(userId, collectionName, { revision, id }) {
      const pageQuery = query(
        collection(getHeadReference(userId), collectionName),
        orderBy('revision'),
        orderBy(documentId()),
        id === undefined ? where('revision', '>', revision) : startAfter(revision, id),
        limit(PAGE_SIZE),
      );
      const { docs } = await sendRequest(getDocs(pageQuery));
      const lastDocument = docs.at(PAGE_SIZE - 1);
      return {
        records: docs.map(snapshot => toRecord(snapshot.id, snapshot.data())),
        nextCursor: lastDocument
          ? { revision: lastDocument.get('revision'), id: lastDocument.id }
          : null,
      };
    },

    async writeBatch(userId, head, changes) {
      const headReference = getHeadReference(userId);
      const batch = writeBatch(firestore).set(headReference, head);
      for (const name of COLLECTION_NAMES) {
        for (const record of changes[name] ?? []) {
          batch.set(doc(headReference, name, record.id), toDocumentData(record, head.revision));
        }
      }
      await sendRequest(batch.commit());
    },

    async deletePage(userId, collectionName) {
      const pageQuery = query(
        collection(getHeadReference(userId), collectionName),
        limit(PAGE_SIZE),
      );
      const { docs } = await sendRequest(getDocs(pageQuery));
      const batch = writeBatch(firestore);
      docs.forEach(snapshot => batch.delete(snapshot.ref));
      await sendRequest(batch.commit());
      return docs.length === PAGE_SIZE;
    },

    deleteHead: userId => sendRequest(deleteDoc(getHeadReference(userId))),
  };
}
