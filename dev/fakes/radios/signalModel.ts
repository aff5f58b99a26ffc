import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const RSSI_AT_ONE_METRE_DBM = -50;
const RSSI_STANDARD_DEVIATION_DB = 6;
const RECEIVER_SENSITIVITY_DBM = -95;
const MAX_BLUETOOTH_RANGE_M = 120;
const MIN_DISTANCE_M = 0.5;

/** Returns the next sample of a normal distribution with mean 0. */
export type NoiseSource = (standardDeviation: number) => number;

/** The Box-Muller transform over a hash of `seed` and a counter. */
export function createNoiseSource(seed: string): NoiseSource {
  let sampleIndex = 0;
  return (standardDeviation) => {
    sampleIndex += 1;
    const digest = new DataView(sha256(utf8ToBytes(`${seed}:${sampleIndex}`)).buffer);
    const radius = Math.sqrt(-2 * Math.log((digest.getUint32(0) + 1) / 2 ** 32));
    const angleRad = (2 * Math.PI * digest.getUint32(4)) / 2 ** 32;
    return standardDeviation * radius * Math.cos(angleRad);
  };
}

/** Free-space path loss plus noise. Null when the packet is lost. */
export function sampleRssiDbm(distanceM: number, sampleNoise: NoiseSource): number | null {
  if (distanceM > MAX_BLUETOOTH_RANGE_M) return null;
  const pathLossDb = 20 * Math.log10(Math.max(distanceM, MIN_DISTANCE_M));
  const rssiDbm = RSSI_AT_ONE_METRE_DBM - pathLossDb + sampleNoise(RSSI_STANDARD_DEVIATION_DB);
  return rssiDbm < RECEIVER_SENSITIVITY_DBM ? null : Math.round(rssiDbm);
}
