import { estimateShot, isSplashLie, type ShotEstimate } from '@/lib/golf/conditions';

import { LIE_COACHING, TERRAIN_COACHING } from './coaching';
import type { Answer, Question } from './contract';

export const RULEBOOK_NAME = 'Built-in rulebook (no AI model)';

/** Beyond this few amateurs reach the green, so the pin's position stops mattering. */
const REACH_YD = 240;
const LONGEST_SPLASH_YD = 40;
/** A wind that changes the distance by this share changes the swing too. */
const STRONG_WIND_SHARE = { head: 0.08, tail: -0.05 };
const LAY_UP = 'Unless you carry a club that far, lay up to your favorite wedge distance.';
const BALL_POSITIONS = ['a touch back', 'in the middle of your stance', 'forward'];

type Shot = Question & ShotEstimate & { isInReach: boolean; wind: 'head' | 'tail' | null };

/** Advice composed from the coaching table, for a server that has no model. */
export function askRulebook(question: Question): Answer {
  const estimate = estimateShot(question);
  const shot: Shot = {
    ...question,
    ...estimate,
    isInReach:
      estimate.playsLikeYd <= (LIE_COACHING[question.lie].reachYd ?? REACH_YD) &&
      !isLongSplash(question),
    wind: strongWind(estimate.adjustments.wind / question.distanceYd),
  };

  return {
    setup: sentences(
      stance(shot),
      aim(shot),
      shot.notes.trim() && '(The rulebook cannot read your notes.)',
    ),
    swing: swing(shot),
    club: shot.isFeelShot ? feelClub(shot) : fullClub(shot),
    mistake: mistake(shot),
    model: RULEBOOK_NAME,
  };
}

function stance({ lie, terrain, isInReach }: Shot): string {
  const [ground, slope] = [LIE_COACHING[lie], TERRAIN_COACHING[terrain]];
  const isTeedWood = lie === 'tee' && !isInReach;
  const ball = Math.sign((isTeedWood ? 1 : (ground.ball ?? 0)) + (slope?.ball ?? 0));
  const gripDown = slope?.gripDown ?? ground.gripDown;
  return sentences(
    ground.setup,
    slope?.setup,
    `Play the ball ${BALL_POSITIONS[ball + 1]}${gripDown ? ', and grip down an inch' : ''}.`,
  );
}

function aim({ pinPosition, terrain, aimOffYd, isFeelShot, isInReach }: Shot): string {
  const pinSide = /left|right/.exec(pinPosition)?.[0];
  let target = 'the flag';
  if (!isInReach) target = 'the widest part of the fairway';
  else if (isFeelShot) target = 'a landing spot short of the flag';
  else if (pinSide) target = `the middle of the green, not the ${pinSide} pin`;

  const side = aimOffYd > 0 ? 'right' : 'left';
  // The allowance is for the whole distance, so a shot that stops short gets only its side.
  const allowance = isInReach ? `about ${Math.abs(aimOffYd)} yd ${side}` : side;
  return sentences(
    `Your target is ${target}.`,
    aimOffYd !== 0 && `Start it ${allowance} of that for the wind.`,
    TERRAIN_COACHING[terrain]?.curves &&
      'The ball will drift to the low side of this slope, so shade your aim to the high side.',
  );
}

function swing({ lie, terrain, wind, isFeelShot, isInReach }: Shot): string {
  const [ground, slope] = [LIE_COACHING[lie], TERRAIN_COACHING[terrain]];
  return sentences(
    ground.swing,
    ground.isSteep ? slope?.steepSwing : slope?.swing,
    wind === 'head' && 'Into this wind, keep it smooth: more speed means more spin.',
    isFeelShot && isInReach && 'Set the distance with the length of your backswing.',
  );
}

function fullClub(shot: Shot): string {
  const { lie, playsLikeYd, pinPosition, wind, isInReach } = shot;
  const ground = LIE_COACHING[lie];
  if (!isInReach) {
    return sentences(`It plays about ${playsLikeYd} yd.`, ground.outOfReach ?? LAY_UP);
  }

  // A lie or a wind that makes the ball run already settles which way to err.
  const runs = ground.runs || wind === 'tail';
  return sentences(
    `Take the club you carry about ${playsLikeYd} yd.`,
    ground.club,
    wind === 'tail' && 'Downwind it will be slow to stop.',
    !runs &&
      pinPosition.startsWith('front') &&
      'Between clubs, go longer: the green is all behind this pin.',
    pinPosition.startsWith('back') &&
      'Between clubs, go shorter: there is no room behind this pin.',
  );
}

function feelClub(shot: Shot): string {
  const { lie, pinPosition, playsLikeYd, isInReach } = shot;
  const { wedge } = LIE_COACHING[lie];
  if (!isInReach) {
    return sentences(wedge, 'A splash will not go this far, so just get it back in play.');
  }
  return sentences(
    wedge,
    `It plays about ${playsLikeYd} yd.`,
    pinPosition.startsWith('front') &&
      'There is little green to work with, so accept a putt from past the pin.',
    pinPosition.startsWith('back') &&
      'There is plenty of green, so land it early and let it release.',
  );
}

/** The likeliest costly one: a bad lie first, then the stance, then the wind, then the target. */
function mistake({
  lie,
  terrain,
  wind,
  pinPosition,
  aimOffYd,
  isFeelShot,
  isInReach,
}: Shot): string {
  // The rough's and the flyer's mistakes are about the green, and mean nothing on a lay-up.
  const isAboutTheGreen = lie === 'rough' || lie === 'flyer';
  const ofLie = isAboutTheGreen && !isInReach ? undefined : LIE_COACHING[lie].mistake;
  const ofStance = TERRAIN_COACHING[terrain]?.mistake;
  const known = lie === 'rough' ? (ofStance ?? ofLie) : (ofLie ?? ofStance);
  if (known) return known;

  if (isFeelShot) return 'Slowing down into the ball. Shorten the swing and keep it moving.';
  if (wind === 'head') return 'Swinging harder into the wind: the ball climbs and falls short.';
  if (aimOffYd !== 0)
    return 'Steering it back at the target. Commit to your line and let the wind work.';
  if (!isInReach) return 'Forcing extra distance. Position matters more from here.';
  if (wind === 'tail' || pinPosition.startsWith('back')) return 'Going over the back of the green.';
  return pinPosition.endsWith('center')
    ? 'Clubbing for your best strike. Most approaches miss short.'
    : 'Chasing the flag and missing on its short side.';
}

function strongWind(share: number): Shot['wind'] {
  if (share >= STRONG_WIND_SHARE.head) return 'head';
  return share <= STRONG_WIND_SHARE.tail ? 'tail' : null;
}

function isLongSplash({ lie, distanceYd }: Question): boolean {
  return isSplashLie(lie) && distanceYd > LONGEST_SPLASH_YD;
}

function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}
