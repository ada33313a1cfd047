import { fileNameOf } from '@/lib/backup/fileName';

test("a file name fits in 255 bytes once Apple's systems have decomposed it", () => {
  const stored = fileNameOf('장단'.repeat(20), 'json').normalize('NFD');
  expect(Buffer.byteLength(stored)).toBeLessThanOrEqual(255);
});
