import fc from 'fast-check';

/** The seed is fixed, so a failure repeats on every machine. */
export const PROPERTY_OPTIONS = { seed: 20260808, numRuns: 300 };

export function createBytesArbitrary(byteCount: number): fc.Arbitrary<Uint8Array> {
  return fc.uint8Array({ minLength: byteCount, maxLength: byteCount });
}

/** Uniform in steps of 1e-6; `fc.double` would yield mostly values near zero. */
export function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.bigInt(BigInt(min * 1e6), BigInt(max * 1e6)).map((value) => Number(value) / 1e6);
}

export function createCoordinatesArbitrary(
  maxLat = 90,
): fc.Arbitrary<{ lat: number; lon: number }> {
  return fc.record({
    lat: createNumberArbitrary(-maxLat, maxLat),
    lon: createNumberArbitrary(-180, 180),
  });
}
