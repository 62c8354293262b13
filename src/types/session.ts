/** One user on one server. Everything stored on the device belongs to an account. */
export interface Account {
  serverUrl: string;
  userId: string;
}

export interface Session extends Account {
  token: string;
  /** When the token was issued or last extended, in epoch milliseconds. */
  refreshedAt: number;
}
