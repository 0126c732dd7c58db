import Bowser from 'bowser';
import { isbot } from 'isbot';
import { LRUCache } from 'lru-cache';
import { deviceType } from '../../db/schema/index.ts';

export type Device = (typeof deviceType.enumValues)[number];

const CACHE_MAX_CHARACTERS = 1_000_000;

function parseUserAgent(userAgent: string): Device | 'bot' {
  // Every browser sends a user agent, and Bowser throws on an empty one.
  if (userAgent === '' || isbot(userAgent)) return 'bot';
  const platformType = Bowser.getParser(userAgent, true).getPlatformType();
  return deviceType.enumValues.find((device) => device === platformType) ?? 'other';
}

const cache = new LRUCache<string, Device | 'bot'>({
  maxSize: CACHE_MAX_CHARACTERS,
  sizeCalculation: (_device, userAgent) => userAgent.length + 1,
  memoMethod: parseUserAgent,
});

export function classifyUserAgent(userAgent: string): Device | 'bot' {
  return cache.memo(userAgent);
}
