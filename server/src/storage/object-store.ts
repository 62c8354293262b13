/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ByteStream = AsyncIterable<Buffer>;

export type ByteSource = ByteStream | Iterable<Buffer>;

/** Where file bytes are kept. It cannot list objects: the database alone knows which ones exist. */
export interface ObjectStore {
  /** Resolves once the object is durable. A failed write may leave a partial object, which the caller deletes. */
  writeObject(objectKey: string, content: ByteSource): Promise<void>;
  readObject(objectKey: string, range: ByteRange): ByteStream;
  /** Succeeds if the object does not exist. */
  deleteObject(objectKey: string): Promise<void>;
}
