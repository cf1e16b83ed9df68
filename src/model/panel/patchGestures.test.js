import range from 'lodash/range.js';
import { cablePairs, patchedProgram } from '../../../test/patchedProgram.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../constants/jacks.js';
import { WIDE_JACK_ROWS } from '../../constants/panels.js';
import { curveOf, pointAlong } from './cableCurve.js';
import { layOutJacks } from './jackLayout.js';
import { dropLead, heldAt, takeLead, targetAt } from './patchGestures.js';

const LAYOUT = layOutJacks(WIDE_JACK_ROWS, { width: 659, height: 219 });
const PROGRAM = patchedProgram([['lfoWaveOut', 'pulseWidthIn']]);
const [CABLE] = PROGRAM.cables;

const along = (cable, share) => pointAlong(curveOf(LAYOUT, cable), share);
const beside = (id, right, down) => ({
  x: LAYOUT.jacks[id].x + right,
  y: LAYOUT.jacks[id].y + down,
});
const leadFromJack = (jackId) => takeLead(LAYOUT, PROGRAM, { jackId }, LAYOUT.jacks[jackId]);

describe('a finger that lands', () => {
  test('on a plug holds its jack', () => {
    expect(heldAt(LAYOUT, [CABLE], LAYOUT.jacks.lfoWaveOut)).toEqual({ jackId: 'lfoWaveOut' });
  });

  test('on a label holds its jack', () => {
    expect(heldAt(LAYOUT, [], beside('holdOut', 0, -22))).toEqual({ jackId: 'holdOut' });
  });

  test('far from every jack and cable holds nothing', () => {
    expect(heldAt(LAYOUT, [CABLE], { x: 40, y: 2 })).toBeNull();
  });

  test('can hold any cable that there could be', () => {
    const cables = OUTPUT_JACK_IDS.flatMap((fromJack) =>
      INPUT_JACK_IDS.map((toJack) => ({ fromJack, toJack, color: 0 }))
    );
    const canBeHeld = (cable) =>
      range(0, 1, 0.05).some((share) => heldAt(LAYOUT, [cable], along(cable, share)).cable);

    expect(cables.filter((cable) => !canBeHeld(cable))).toEqual([]);
  });
});

describe('a drag', () => {
  test('from a patched input pulls its plug out', () => {
    expect(leadFromJack('pulseWidthIn')).toEqual({
      id: CABLE.id,
      color: 0,
      fixedJack: 'lfoWaveOut',
    });
  });

  test('from a patched output starts another cable', () => {
    expect(leadFromJack('lfoWaveOut')).toEqual({ color: 1, fixedJack: 'lfoWaveOut' });
  });

  test('from a cable pulls out its nearer plug', () => {
    const lead = takeLead(LAYOUT, PROGRAM, { cable: CABLE }, along(CABLE, 0.2));

    expect(lead).toMatchObject({ id: CABLE.id, fixedJack: 'pulseWidthIn' });
  });

  test('from a cable of the sequencer takes nothing', () => {
    const cable = { fromJack: 'seq1Out', toJack: 'gainIn' };

    expect(takeLead(LAYOUT, PROGRAM, { cable }, along(cable, 0.5))).toBeNull();
  });
});

describe('a loose plug', () => {
  const lead = { fixedJack: 'pinkOut' };

  test('snaps to the nearest jack that can take it', () => {
    expect(targetAt(LAYOUT, lead, beside('gainIn', 25, 10))).toBe('gainIn');
  });

  test('does not snap while it is over a jack that cannot take it', () => {
    expect(targetAt(LAYOUT, lead, LAYOUT.jacks.signalOut)).toBeNull();
  });
});

describe('letting go', () => {
  function drop(lead, targetJack) {
    const program = { ...PROGRAM };
    dropLead(program, lead, targetJack, 'new');
    return program;
  }

  test('of a pulled plug over a jack moves the cable, in its own colour', () => {
    const { cables } = drop(leadFromJack('pulseWidthIn'), 'gainIn');

    expect(cables).toEqual([{ ...CABLE, toJack: 'gainIn' }]);
  });

  test('of a pulled plug over nothing removes the cable', () => {
    expect(drop(leadFromJack('pulseWidthIn'), null).cables).toEqual([]);
  });

  test('of a new cable over nothing leaves the patch as it was', () => {
    expect(cablePairs(drop(leadFromJack('lfoWaveOut'), null))).toEqual(cablePairs(PROGRAM));
  });
});
