import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Some proxies forward a client as `192.0.2.1:5000` or `[2001:db8::1]:5000`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)]):\d+$/;

/**
 * Identifies a client for rate limits. An IPv6 client can use any address of its /64 network, so
 * the network is the client. A forwarded value that is no address counts as the proxy itself.
 */
export function getClientAddress({ ip, socket }: FastifyRequest): string {
  const host = ip.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) return String(socket.remoteAddress);
  const address = ipaddr.process(host);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
