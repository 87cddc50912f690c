import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { MEGABYTE } from '@/config/limits';

import { blobSource } from './blobSource';

const bytes = randomBytes(4 * MEGABYTE);
// A blob's stream gives each part as a piece of its own.
const blob = new Blob([bytes.subarray(0, 70_000), bytes.subarray(70_000, 70_001), bytes.subarray(70_001)]);

test('reads in any order, and at the same time, give the bytes at their positions', async () => {
  const range = fc.tuple(fc.nat(bytes.length), fc.oneof(fc.nat(50), fc.nat(2 * MEGABYTE)));
  await fc.assert(
    fc.asyncProperty(fc.array(range, { maxLength: 8 }), async (ranges) => {
      const source = blobSource(blob);
      const reads = ranges.map(async ([start, length]) => {
        const expected = bytes.subarray(start, start + length);
        const target = new Uint8Array(expected.length);
        await source.read(target, start);
        expect(expected.equals(target)).toBe(true);
      });
      await Promise.all(reads);
      source.close();
    }),
    { seed: 5, numRuns: 50 },
  );
});

test('a read past the end fails', async () => {
  await expect(blobSource(blob).read(new Uint8Array(2), bytes.length - 1)).rejects.toThrow('ends early');
});
