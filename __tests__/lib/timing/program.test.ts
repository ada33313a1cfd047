import { sequenceProgram } from '@/lib/timing/program';
import { closingTempo, openingTempo } from '@/lib/timing/stepTempo';
import { aPattern, aSequence, aLink } from '@/tests/builders';

const accelerando = aPattern({ ramp: [60, 100] });
const steps = [accelerando, { id: 'unreadable' }, accelerando].map((pattern) =>
  aLink(pattern, { repeats: 2 }),
);
const program = sequenceProgram(aSequence(steps, { carryTempo: true }), (id) =>
  id === accelerando.id ? accelerando : undefined,
);

test('a step that cannot be played still counts, as it does in the editor', () => {
  expect(program).toMatchObject({ stepCount: 3, barCount: 6 });
});

test('each step knows the tempos that it will really open and close on', () => {
  expect(program.steps.map(openingTempo)).toEqual([60, 100]);
  expect(program.steps.map(closingTempo)).toEqual([100, 140]);
});
