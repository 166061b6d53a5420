import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The subject of per-address rate limits. One IPv6 client controls a whole /64 network. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
