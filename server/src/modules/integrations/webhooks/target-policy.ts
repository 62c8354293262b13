import ipaddr from 'ipaddr.js';

import type { Config } from '../../../config.js';
import { ValidationError } from '../../../lib/errors.js';

interface ResolvedTarget {
  hostname: string;
  address: string;
}

export class PrivateTargetError extends ValidationError {
  constructor(hostname: string) {
    super('targetUrl', 'private_target', `Host "${hostname}" is not public and is not in WEBHOOK_ALLOWED_HOSTS`);
  }
}

/** `allowedHost` is a host name, an IP address or a CIDR range. */
function isMatchingHost(allowedHost: string, { hostname, address }: ResolvedTarget): boolean {
  const parsedAddress = ipaddr.process(address);
  if (ipaddr.isValidCIDR(allowedHost)) {
    const [network, prefixLength] = ipaddr.parseCIDR(allowedHost);
    return network.kind() === parsedAddress.kind() && parsedAddress.match(network, prefixLength);
  }
  if (ipaddr.isValid(allowedHost)) return ipaddr.process(allowedHost).toString() === parsedAddress.toString();
  return allowedHost === hostname;
}

/** Throws unless the address is public or the operator has allowed it. `range` is a range name of ipaddr.js. */
export function requireAllowedTarget(
  { webhookAllowedHosts }: Config,
  target: ResolvedTarget,
  range: string = ipaddr.process(target.address).range(),
): void {
  if (range === 'unicast' || webhookAllowedHosts.some((allowedHost) => isMatchingHost(allowedHost, target))) return;
  throw new PrivateTargetError(target.hostname);
}
