import { spawnSync } from 'node:child_process';

const MEMORY_MB = 256;
const PATIENCE_MS = 170_000;

test('any file is imported or refused, within a cap on time and memory', () => {
  const script = require.resolve('@/tests/fuzzScores');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [`--max-old-space-size=${MEMORY_MB}`, '--no-warnings', '--import=tsx', script],
    { timeout: PATIENCE_MS, encoding: 'utf8' },
  );
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  const { imported, refused } = JSON.parse(stdout);
  expect(Math.min(imported, refused)).toBeGreaterThan((imported + refused) / 10);
});
