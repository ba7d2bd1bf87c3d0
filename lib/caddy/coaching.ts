import type { Lie, Terrain } from '@/lib/golf/conditions';

// Rules of thumb, worded for either hand. Whatever a lie and a stance could disagree on (ball
// position, grip length, steepness) is a field of its own, so that the rulebook can settle it.

interface Coaching {
  /** Back is −1 and forward is 1. */
  ball?: -1 | 1;
  gripDown?: boolean;
  setup?: string;
  swing: string;
  mistake?: string;
}

export interface LieCoaching extends Coaching {
  /** The lie needs a descending strike, whatever the slope would like. */
  isSteep?: boolean;
  /** How a full shot behaves on the green. */
  run?: string;
  /** A mistake that only a shot which reaches the green can make. */
  mistakeAtGreen?: string;
  /** What only the golfer can see, and which overrules any club. */
  caution?: string;
  /** What to do where the green is too far away, if not an ordinary lay-up. It ends a sentence. */
  layUp?: string;
  /** The club and the target for a feel shot, if not the usual ones. */
  wedge?: string;
  target?: string;
}

export interface TerrainCoaching extends Coaching {
  /** Takes the place of `swing` from a lie that needs a descending strike. */
  steepSwing: string;
  curves?: boolean;
}

export const ANY_WEDGE = 'Take the least loft that lands it on the green and still lets it stop.';

const FREE_RELIEF = 'Plugged in the fairway or rough, you get a free drop (Rule 16.3).';

export const LIE_COACHING: Record<Lie, LieCoaching> = {
  tee: {
    swing: 'Swing at a pace you can finish in balance.',
    layUp: 'play for position',
  },
  fairway: {
    swing: 'Strike the ball first and brush the turf just after it.',
  },
  first_cut: {
    ball: -1,
    isSteep: true,
    swing: 'Come down a little steeper than from the fairway.',
    run: 'It will spin a little less, so expect some run.',
    wedge: 'Take a gap or sand wedge, and allow for a little extra run.',
  },
  rough: {
    ball: -1,
    isSteep: true,
    swing: 'Come down a little steeper, so less grass gets between face and ball.',
    run: 'It will spin less, so land it short of the flag and let it run.',
    wedge: 'Take a sand wedge, and expect it to run on.',
    mistakeAtGreen: 'Flying it all the way to the flag. From rough it will not stop there.',
  },
  flyer: {
    gripDown: true,
    swing: 'Keep the swing compact, at your normal rhythm.',
    run: 'It will jump and run, and the distance allows for that.',
    wedge: 'Take a sand wedge, and expect it to come out hot.',
    mistakeAtGreen: 'Going long. The ball comes out hot, with little spin.',
  },
  deep_rough: {
    isSteep: true,
    setup: 'Open the face slightly and hold on firmly.',
    swing: 'Hinge your wrists early and come down steeply.',
    run: 'It will come out with little spin and run.',
    caution: 'If it is buried, just take the shortest way out.',
    layUp: 'lay up with plenty of loft',
    wedge: 'Take your most lofted wedge, and expect it to run.',
    mistake: 'Letting the grass shut the face, which leaves it low and short.',
  },
  fairway_bunker: {
    gripDown: true,
    setup: 'Dig your feet in a little.',
    swing: 'Keep your legs quiet and pick the ball off before the sand.',
    caution: 'If you may not clear the lip, wedge it out the easiest way.',
    mistake: 'Touching the sand before the ball. A fat one goes nowhere.',
  },
  greenside_bunker: {
    ball: 1,
    setup: 'Open the face, then take your grip, and dig your feet in.',
    swing: 'Enter the sand an inch behind the ball and keep swinging to a finish.',
    wedge: 'Take your sand or lob wedge.',
    mistake: 'Slowing down and digging. The sand carries the ball out only if you finish.',
  },
  plugged: {
    isSteep: true,
    setup: `${FREE_RELIEF} In sand, set the face square or slightly closed.`,
    swing: 'After a drop, chip as usual. In sand, hinge early and chop down just behind the ball.',
    wedge: 'Take a sand or gap wedge. From sand it will come out low and run.',
    mistake: 'Expecting a plugged ball to stop. Allow for extra run.',
  },
  divot: {
    ball: -1,
    isSteep: true,
    setup: 'Put your weight on your lead side.',
    swing: 'Hit down and through, ball first.',
    run: 'It will fly low and run.',
    wedge: 'Take a pitching or gap wedge, and expect it to run.',
    mistake: 'Trying to scoop it out. Let it come out low.',
  },
  hardpan: {
    ball: -1,
    isSteep: true,
    setup: 'Set your hands just ahead of the ball.',
    swing: 'Swing easily and strike slightly down, ball first.',
    wedge: 'Take the wedge with the least bounce.',
    mistake: 'Bouncing the club into the ball and catching it thin.',
  },
  pine_straw: {
    setup: 'Settle your feet, and hover the club so the ball cannot move.',
    swing: 'Keep your feet quiet and strike the ball first.',
    wedge: 'Take a pitching or gap wedge, and expect little spin.',
    mistake: 'Letting your feet slip, which catches it fat.',
  },
};

/** A plugged ball far from the green is most likely in turf, and is played after its drop. */
export const AFTER_RELIEF: LieCoaching = {
  ...LIE_COACHING.fairway,
  setup: `${FREE_RELIEF} Drop within a club-length of the spot just behind it, no nearer the hole.`,
  caution: 'A bunker or penalty area gives no free drop: there, just chop it out.',
  mistake: 'Hacking at a plugged ball when the drop is free.',
};

export const LONG_SPLASH: LieCoaching = {
  ...LIE_COACHING.greenside_bunker,
  setup: 'Stand square, open the face only slightly, and dig your feet in.',
  swing: 'Take a shallow cut of sand from an inch behind the ball, and turn to a full finish.',
  wedge: 'Take a gap or pitching wedge: less loft sends a splash farther.',
  target: 'the biggest part of the green',
};

export const TERRAIN_COACHING: Record<Terrain, TerrainCoaching | null> = {
  flat: null,
  uphill: {
    ball: 1,
    setup: 'Tilt your shoulders to match the slope.',
    swing: 'Let the club travel up the slope.',
    steepSwing: 'Keep turning, so that you do not fall back down the hill.',
    mistake: 'Falling back. From an upslope the usual miss is high, short and pulled.',
  },
  downhill: {
    ball: -1,
    setup: 'Lean with the slope, so that your shoulders match it.',
    swing: 'Chase the club down the slope, and expect a lower flight.',
    steepSwing: 'Follow the slope down, and expect a lower flight.',
    mistake: 'Leaning back to lift it. The shot should come out low.',
  },
  ball_above_feet: {
    gripDown: true,
    curves: true,
    setup: 'Stand tall.',
    swing: 'Let the swing be rounder than usual.',
    steepSwing: 'Stay tall all the way through.',
    mistake: 'Losing your height and catching the hill before the ball.',
  },
  ball_below_feet: {
    gripDown: false,
    curves: true,
    setup: 'Flex your knees more to get down to it.',
    swing: 'Hold your posture until the ball has gone.',
    steepSwing: 'Hold your knee flex until the ball has gone.',
    mistake: 'Standing up through the ball and catching it thin.',
  },
};
