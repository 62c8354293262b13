import { getErrorCode } from '../../api/api-error';

const CAUSES_BY_ERROR_CODE: Record<string, string> = {
  offline: 'Your phone is offline. Connect to a network and try again.',
  timeout: "It didn't answer in time. You may need your organisation's network or VPN.",
  network_error: "Check the address and your VPN. Your phone must also trust the server's certificate.",
  unexpected_response: "Something answered at this address, but it isn't a running Roomstead server.",
};

/** Returns the sentence shown under "Can't reach server". */
export function describeConnectionFailure(error: unknown): string {
  return CAUSES_BY_ERROR_CODE[getErrorCode(error)] ?? 'The server has a problem. Try again, or tell your admin.';
}
