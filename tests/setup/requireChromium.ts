import { findChromium } from '@/tests/e2e/support/chromium';

// Runs ahead of the other tests, so that a missing browser is not found out minutes later.
try {
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
