/** A write that is stored on the device until the server has accepted it. */
export interface OutboxItem<Payload = unknown> {
  clientTempId: string;
  kind: string;
  payload: Payload;
  roomId: string;
  /** The entity that the write changes. A failed item blocks later items with the same `entityId`. */
  entityId: string;
  createdAt: string;
  /** The number of attempts that counted as failures. */
  attempts: number;
  /** The earliest time of the next attempt, in epoch milliseconds; null until the item is in storage. */
  nextAttemptAt: number | null;
  /** The error code that ended the attempts; null while the item is pending. */
  errorCode: string | null;
}
