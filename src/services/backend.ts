/** Authentication and the remote store. */
export type Backend = object;
