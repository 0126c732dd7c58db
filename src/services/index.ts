import type { PlatformServices } from './types';

export type * from './types';

let platformServices: PlatformServices | undefined;

export function provideServices(services: PlatformServices): void {
  platformServices = services;
}

export function getServices(): PlatformServices {
  if (!platformServices) throw new Error('getServices was called before provideServices');
  return platformServices;
}
