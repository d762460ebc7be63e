import { isIPv6 } from 'node:net';

// Also as a dual-stack socket writes it, and with the port that some proxies add.
const IPV4 = /^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)/i;

/** What a throttle counts as one caller. An IPv6 customer has a whole /64 to choose from. */
export function networkOf(address: string): string {
  const ipv4 = IPV4.exec(address)?.[1];
  if (ipv4) return ipv4;
  const ipv6 = address.replace(/^\[|[\]%].*/g, '');
  if (!isIPv6(ipv6)) return 'unknown';
  const [head = [], tail = []] = ipv6.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map((group) => group.toLowerCase().padStart(4, '0'))
    .join(':');
}
