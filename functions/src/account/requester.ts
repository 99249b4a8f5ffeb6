import ipaddr from 'ipaddr.js';
import { sha256 } from '@/functions/src/sha256';

/** Someone at Sign-in: the owner of the address, or a stranger. Both fields are hashes. */
export interface Requester {
  id: string;
  network: string;
}

/** One IPv6 subscriber can choose any address in a /64. */
export function networkOf(ipAddress: string): string {
  return ipaddr.isValid(ipAddress) ? ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.') : 'unknown';
}

/** All who call from one network with no key are one requester. */
export function requesterOf(signInKey: string | undefined, ipAddress: string): Requester {
  const network = sha256(networkOf(ipAddress));
  return { id: signInKey ? sha256(signInKey) : network, network };
}
