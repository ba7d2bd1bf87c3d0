import { PART_SWING_WORDS } from '@/lib/format/swings';
import { BARRED_KINDS } from '@/lib/golf/club-choice';

import { ANY_WEDGE } from './coaching';
import type { Answer, Question } from './contract';
import { sizeUp, type Golfer, type Situation } from './situation';

export const RULEBOOK_NAME = 'Built-in rulebook (no AI model)';

const ANY_GOLFER: Golfer = { units: 'imperial', bagClub: null };
const RELEASE = 'Land it short of the flag and let it release.';
const BALL_POSITIONS = ['a touch back', 'in the middle of your stance', 'forward of center'];
/** A rise or drop of this share of a feel shot's length changes how it is played. */
const STEEP_SHARE = 0.15;
/** A ball that stops nearer than this is as good as pin high. */
const PIN_HIGH_YD = 4;
const NEAR_GREEN_YD = 40;
/** From this much drift, a golfer is tempted to steer. */
const WIDE_DRIFT_YD = 5;

type Sentence = string | false | null | undefined;

/** Advice composed from the coaching table. With no club to go by, its words suit any bag. */
export function askRulebook(question: Question, golfer = ANY_GOLFER): Answer {
  const shot = sizeUp(question, golfer);
  const inUnits = (text: string): string =>
    golfer.units === 'metric' ? text.replace('an inch', '2–3 cm') : text;
  const unread = shot.notes.trim() && '(The rulebook cannot read your notes.)';

  return {
    setup: inUnits(sentences(stance(shot), aim(shot), unread)),
    swing: inUnits(swing(shot)),
    club: shot.isFeelShot ? feelClub(shot) : fullClub(shot),
    mistake: mistake(shot),
    model: RULEBOOK_NAME,
  };
}

function stance(shot: Situation): string {
  const { lie, ground, slope, bagClub, reach } = shot;
  const kind = bagClub?.kind;
  const mayBeWood = !kind && reach !== 'reaches' && !BARRED_KINDS[lie].includes('wood');
  const lean = ballLean(shot);
  const ball = kind === 'driver' ? 'off your lead heel' : BALL_POSITIONS[lean + 1];

  return sentences(
    ground.setup,
    slope?.setup,
    (slope?.gripDown ?? ground.gripDown) && 'Grip down an inch.',
    lie === 'tee'
      ? `Tee it ${kind === 'driver' ? 'high' : 'low'}, ${ball}${mayBeWood ? ', for an iron' : ''}.`
      : `Play the ball ${ball}${mayBeWood && lean < 1 ? ', or farther forward with a wood' : ''}.`,
    lie === 'tee' && mayBeWood && 'For a driver, tee it high, off your lead heel.',
  );
}

/** Back is −1 and forward is 1. */
function ballLean({ lie, ground, slope, bagClub }: Situation): number {
  const ofSlope = slope?.ball ?? 0;
  const isClean = lie === 'tee' || lie === 'fairway';
  const isLong = bagClub?.kind === 'hybrid' || bagClub?.kind === 'long_iron';
  if (bagClub?.kind === 'wood' || (isClean && isLong)) return Math.sign(1 + ofSlope);
  // No slope moves the ball forward in a lie that needs a descending strike.
  return Math.min(Math.sign((ground.ball ?? 0) + ofSlope), ground.isSteep ? 0 : 1);
}

function aim(shot: Situation): string {
  const { slope, aimOffYd, reach, bagClub, yards } = shot;
  const side = aimOffYd > 0 ? 'right' : 'left';
  // With no club, nothing says how far a lay-up flies, and so how far it drifts.
  const allowance =
    reach === 'lay_up' && !bagClub ? side : `about ${yards(Math.abs(aimOffYd))} ${side}`;
  return sentences(
    reach === 'unknown' ? `If you can reach, aim at ${target(shot)}.` : `Aim at ${target(shot)}.`,
    aimOffYd !== 0 && `Start it ${allowance} of that for the wind.`,
    slope?.curves && 'Favor the high side: the ball will drift down this slope.',
  );
}

function target({ reach, isFeelShot, ground, pinPosition, bagClub }: Situation): string {
  if (reach === 'lay_up') {
    const endsNearGreen = isFeelShot || (bagClub?.leavesYd ?? Infinity) < NEAR_GREEN_YD;
    return endsNearGreen ? 'safe grass short of the green' : 'the widest part of the fairway';
  }
  if (reach === 'just_short') return 'the safest way onto the front of the green';
  if (isFeelShot) return ground.target ?? 'a landing spot short of the flag';
  const pinSide = /left|right/.exec(pinPosition)?.[0];
  return pinSide ? `the center of the green, not the ${pinSide} pin` : 'the flag';
}

function swing({ ground, slope, strongWind, isPartSwing, bagClub }: Situation): string {
  const isWood = bagClub?.kind === 'driver' || bagClub?.kind === 'wood';
  return sentences(
    isWood ? 'Sweep it away, at a pace you can finish in balance.' : ground.swing,
    ground.isSteep ? slope?.steepSwing : slope?.swing,
    strongWind === 'head' && 'Into this wind, keep it smooth: more speed means more spin.',
    isPartSwing && 'Set the distance with the length of your backswing.',
  );
}

function fullClub(shot: Situation): string {
  const { bagClub, ground, reach, depth, strongWind, playsLikeYd, isPartSwing, yards } = shot;
  const isAtGreen = reach === 'reaches' || reach === 'unknown';
  const run =
    isAtGreen && (ground.run ?? (strongWind === 'tail' && 'Downwind it is slow to stop.'));
  const layUp = ground.layUp ?? 'lay up short of any trouble';

  if (!bagClub) {
    return sentences(
      `It plays about ${yards(playsLikeYd)}${isPartSwing ? ': a pitch with a wedge, not a full swing' : ''}.`,
      run || (isAtGreen && (depth === 'front' ? 'Land it just on the green.' : RELEASE)),
      reach === 'unknown' && `If that is out of your range, ${layUp}.`,
      reach === 'lay_up' && `That is out of range, so ${layUp}.`,
      ground.caution,
    );
  }

  const { name, powerPct, shortByYd, flight, partSwing, leavesYd } = bagClub;
  if (leavesYd !== undefined) {
    return sentences(
      `The green is out of range, so ${layUp}.`,
      `Your ${name} leaves about ${yards(leavesYd)}.`,
      ground.caution,
    );
  }
  if (shortByYd > 0) {
    return sentences(
      `Your ${name} is the most you can hit from here.`,
      `It lands ${yards(shortByYd)} short of the ideal spot, so let it run up.`,
      ground.caution ?? 'If there is trouble in front, stay short of it.',
    );
  }
  const other = partSwing?.name === name ? 'about' : `or your ${partSwing?.name} with`;
  const runPastYd = flight?.runPastYd ?? 0;
  return sentences(
    `Hit your ${name} at ${powerPct}%${partSwing ? `, ${other} a ${PART_SWING_WORDS[partSwing.length]}` : ''}.`,
    runPastYd >= PIN_HIGH_YD
      ? `Land it just on the green, and accept that it may run ${yards(runPastYd)} past the pin.`
      : run || (flight?.rollYd ? RELEASE : null),
    ground.caution,
  );
}

function feelClub({ ground, reach, depth, elevationYd, distanceYd }: Situation): string {
  const wedge = ground.wedge ?? ANY_WEDGE;
  if (reach === 'lay_up') {
    return 'No splash goes this far, so just get out with a wedge. If the lip is low, play it as a fairway bunker shot.';
  }
  const rise = elevationYd / distanceYd;
  if (rise >= STEEP_SHARE) return `${wedge} The green is well above you, so swing a little longer.`;
  if (rise <= -STEEP_SHARE) return `${wedge} The drop adds carry, so swing a little shorter.`;
  return sentences(
    wedge,
    depth === 'front' && 'There is little green to work with, so accept a putt from past the pin.',
    depth === 'back' && 'There is plenty of green, so let it release to the pin.',
  );
}

/** The likeliest costly one: a bad lie first, then the stance, then the wind, then the target. */
function mistake(shot: Situation): string {
  const { ground, slope, strongWind, reach, depth, pinPosition, aimOffYd, isPartSwing } = shot;
  const known = ground.mistake ?? slope?.mistake ?? (reach === 'reaches' && ground.mistakeAtGreen);
  if (known) return known;

  if (isPartSwing) return 'Slowing down into the ball. Shorten the swing and keep it moving.';
  if (strongWind === 'head') return 'Swinging harder into the wind: it climbs and falls short.';
  if (Math.abs(aimOffYd) >= WIDE_DRIFT_YD)
    return 'Steering it back at the target. Trust your line and the wind.';
  if (reach !== 'reaches') return 'Forcing extra distance. A solid strike matters more.';
  if (strongWind === 'tail' || depth === 'back') return 'Going over the back of the green.';
  return pinPosition.endsWith('center')
    ? 'Easing off through the ball. Most approaches miss short.'
    : 'Chasing the flag and missing on its short side.';
}

function sentences(...parts: Sentence[]): string {
  return parts.filter(Boolean).join(' ');
}
