import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkWorklets } from './worklets';

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes('.web.'))
    .map((name) => join(folder, name));

test("the app's worklets call only worklets", () => {
  const { count, faults } = checkWorklets(['app', 'components', 'lib'].flatMap(sourcesIn));
  expect(count).toBeGreaterThan(0);
  expect(faults).toEqual([]);
});

test('the check finds a plain import, a prop and a method, and lets worklets pass', () => {
  const folder = mkdtempSync(join(tmpdir(), 'aksak-worklets-'));
  writeFileSync(
    join(folder, 'helpers.ts'),
    `export function plain() {}
     export function marked() { 'worklet'; }`,
  );
  writeFileSync(
    join(folder, 'Spot.ts'),
    `import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
     import { marked, plain } from './helpers';
     function Spot({ x, onMove, transport }) {
       useAnimatedStyle(() => ({ left: withTiming(Math.abs(marked(x.get()))), top: plain() }));
       const onUpdate = () => onMove();
       usePanGesture({ onUpdate, onFinalize: () => transport.stop() });
       useTapGesture({ disableReanimated: true, onActivate: () => transport.play() });
     }`,
  );
  const { faults } = checkWorklets(sourcesIn(folder));
  rmSync(folder, { recursive: true });
  expect(faults.map((fault) => fault.split(': ')[1])).toEqual([
    'plain',
    'onMove',
    'transport.stop',
  ]);
});
