import { networkInterfaces } from 'node:os';

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Container bridges use 172.16.0.0/12, which home and office networks rarely do.
  return addresses.find((address) => !address.startsWith('172.')) ?? addresses[0] ?? 'localhost';
}
