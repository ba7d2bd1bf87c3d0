import * as fc from 'fast-check';

import { anyPutt, within } from '@/test-support/arbitraries';

import { oppositeSide, readPutt } from './putt';
import { RANGES } from './ranges';

const segmentsOf = (text) =>
  text.split(', ').map((segment) => {
    const [lengthPct, direction, breakIn] = segment.split(' ');
    return { lengthPct: parseInt(lengthPct), direction, breakIn: Number(breakIn) };
  });

test.each`
  steps  | stimp  | slopePct | segments                      | calStimp | measuredFt | adjustedFt | aimIn | aimSide       | fingers       | strokeIn
  ${10}  | ${10}  | ${0}     | ${'100% right 6'}             | ${null}  | ${30}      | ${30}      | ${6}  | ${'right'}    | ${[0]}        | ${null}
  ${10}  | ${10}  | ${2}     | ${'100% left 24'}             | ${10}    | ${30}      | ${34.8}    | ${24} | ${'left'}     | ${[1]}        | ${10.5}
  ${10}  | ${10}  | ${-2}    | ${'50% left 4, 50% right 4'}  | ${10}    | ${30}      | ${25.2}    | ${0}  | ${'straight'} | ${[0.5, 0.5]} | ${9}
  ${8}   | ${12}  | ${0}     | ${'25% left 6, 75% right 16'} | ${10}    | ${24}      | ${20}      | ${12} | ${'right'}    | ${[1, 1]}     | ${8}
  ${5}   | ${7.5} | ${0}     | ${'100% right 0'}             | ${7.5}   | ${15}      | ${20}      | ${0}  | ${'straight'} | ${[0]}        | ${7}
  ${0.5} | ${15}  | ${-6}    | ${'100% left 60'}             | ${10}    | ${1.5}     | ${1}       | ${90} | ${'left'}     | ${[4]}        | ${2}
`('$steps steps at stimp $stimp, slope $slopePct, $segments', (row) => {
  const { steps, stimp, slopePct, segments, calStimp, fingers, ...expected } = row;
  const calibration = calStimp && { backstrokeIn: 8, rollFt: 20, stimp: calStimp };
  const read = readPutt({
    steps,
    stepLengthFt: 3,
    stimp,
    slopePct,
    segments: segmentsOf(segments),
    calibration,
  });

  expect(read).toMatchObject(expected);
  expect(read.segments.map((segment) => segment.fingers)).toEqual(fingers);
});

test('a net aim of exactly one inch is not straight, whatever the floating-point dust', () => {
  const segments = segmentsOf('50% right 1.4, 50% left 0.4');
  const putt = { steps: 3, stepLengthFt: 3, stimp: 10, slopePct: 0, segments, calibration: null };
  expect(readPutt(putt)).toMatchObject({ aimIn: 1, aimSide: 'right' });
});

test('uphill never plays shorter', () => {
  fc.assert(
    fc.property(anyPutt, within(RANGES.slopePct), (putt, other) => {
      const lower = readPutt({ ...putt, slopePct: Math.min(putt.slopePct, other) });
      const higher = readPutt({ ...putt, slopePct: Math.max(putt.slopePct, other) });
      expect(higher.adjustedFt).toBeGreaterThanOrEqual(lower.adjustedFt);
    }),
  );
});

test('the calibration putt returns the calibration stroke at any stimp', () => {
  const stroke = within({ ...RANGES.backstrokeIn, multipleOf: 0.5 });
  fc.assert(
    fc.property(anyPutt, stroke, (putt, backstrokeIn) => {
      const rollFt = putt.steps * 3;
      const calibration = { backstrokeIn, rollFt, stimp: putt.stimp };
      const read = readPutt({ ...putt, stepLengthFt: 3, slopePct: 0, calibration });
      expect(read.strokeIn).toBe(backstrokeIn);
    }),
  );
});

test('mirroring the segments mirrors the aim', () => {
  fc.assert(
    fc.property(anyPutt, (putt) => {
      const segments = putt.segments.map((each) => ({
        ...each,
        direction: oppositeSide(each.direction),
      }));
      const { aimIn, aimSide } = readPutt(putt);
      expect(readPutt({ ...putt, segments })).toMatchObject({
        aimIn,
        aimSide: aimSide === 'straight' ? aimSide : oppositeSide(aimSide),
      });
    }),
  );
});
