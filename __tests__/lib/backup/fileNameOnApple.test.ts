import { backupFileName } from '@/lib/backup/fileName';

test("a file name fits in 255 bytes once Apple's systems have decomposed it", () => {
  const stored = backupFileName('장단'.repeat(20)).normalize('NFD');
  expect(Buffer.byteLength(stored)).toBeLessThanOrEqual(255);
});
