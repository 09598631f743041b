import fc from 'fast-check';

const ZERO_BLOCK_BYTES = 64;

const DAMAGE_FUNCTIONS = {
  truncation: (file: Buffer, offset: number) => file.subarray(0, offset),
  'an inverted byte': (file: Buffer, offset: number) =>
    Buffer.from(file).fill(file.readUInt8(offset) ^ 0xff, offset, offset + 1),
  'a block of zeros': (file: Buffer, offset: number) => {
    const start = Math.min(offset, file.length - ZERO_BLOCK_BYTES);
    return Buffer.from(file).fill(0, start, start + ZERO_BLOCK_BYTES);
  },
};

/** Returns copies of `file` with each kind of damage, at seeded offsets from `minOffset`. */
export function createDamagedCopies(file: Buffer, minOffset = 0) {
  const offsets = fc.sample(fc.integer({ min: minOffset, max: file.length - 1 }), {
    seed: 1,
    numRuns: 25,
  });
  return [...new Set(offsets)].flatMap(offset =>
    Object.entries(DAMAGE_FUNCTIONS).map(([damage, applyDamage]) => ({
      isTruncated: damage === 'truncation',
      description: `${damage} at byte ${offset} of ${file.length}`,
      content: applyDamage(file, offset),
    })),
  );
}
