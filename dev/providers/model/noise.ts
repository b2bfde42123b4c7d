// Seeded randomness with random access: a value depends only on the seed, the channel and the
// time, so that overlapping requests agree.
import { createHash } from 'node:crypto';
import { interpolateSmoothly } from './math';

/** Maps an integer to a value in [-1, 1]. Channels are independent of each other. */
export function createRandomSequence(seed: number, channel: string): (index: number) => number {
  const channelHash = createHash('sha1').update(`${seed}/${channel}`).digest().readInt32LE();
  return (index) => {
    // MurmurHash3's finaliser.
    let hash = channelHash ^ Math.imul(index, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) / 2 ** 31;
  };
}

/** A constant in [-1, 1] for the channel. */
export function getRandomConstant(seed: number, channel: string): number {
  return createRandomSequence(seed, channel)(0);
}

/** Maps an instant to a value in [-1, 1] that drifts to a new random value every `periodMs`. */
export function createNoise(
  seed: number,
  channel: string,
  periodMs: number,
): (instantMs: number) => number {
  const getRandomValue = createRandomSequence(seed, channel);
  return (instantMs) => {
    const position = instantMs / periodMs;
    const index = Math.floor(position);
    return interpolateSmoothly(getRandomValue(index), getRandomValue(index + 1), position - index);
  };
}
