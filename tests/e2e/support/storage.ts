import { randomUUID } from 'node:crypto';

/**
 * Fills the app's storage as the next page opens. A reload keeps whatever the app made of it.
 * `settings` holds only the fields that differ from the defaults; `raw` maps keys to exact text.
 */
export async function seed(page, { patterns = [], sequences = [], settings, raw = {} }) {
  const records = [
    ...patterns.map((pattern) => [`pattern:${pattern.id}`, pattern]),
    ...sequences.map((sequence) => [`sequence:${sequence.id}`, sequence]),
    ...(settings ? [['settings', { version: 1, ...settings }]] : []),
  ];
  const entries = [
    ...records.map(([key, record]) => [key, JSON.stringify(record)]),
    ...Object.entries(raw),
  ];
  await page.addInitScript(
    ({ entries, marker }) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'seeded');
      for (const [key, text] of entries) localStorage.setItem(key, text);
    },
    { entries, marker: randomUUID() },
  );
}

/** The exact text under each key. */
export function readRawStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

/** The stored records, in the order of their keys. Use `readRawStorage` beside damaged ones. */
export async function readStorage(page) {
  const raw = await readRawStorage(page);
  const under = (prefix) =>
    Object.keys(raw)
      .filter((key) => key.startsWith(prefix))
      .sort()
      .map((key) => JSON.parse(raw[key]));
  return {
    patterns: under('pattern:'),
    sequences: under('sequence:'),
    settings: under('settings')[0],
  };
}
