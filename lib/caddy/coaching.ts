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

interface LieCoaching extends Coaching {
  /** The lie needs a descending strike, whatever the slope would like. */
  isSteep?: boolean;
  /** What the lie adds to the choice of a full-swing club. */
  club?: string;
  /** The ball comes out with little spin. */
  runs?: boolean;
  /** The longest shot worth trying, where the lie shortens it. */
  reachYd?: number;
  /** The club where the green is too far away, if not an ordinary lay-up. */
  outOfReach?: string;
  /** The club for a feel shot. */
  wedge: string;
}

interface TerrainCoaching extends Coaching {
  /** Takes the place of `swing` from a lie that needs a descending strike. */
  steepSwing: string;
  curves?: boolean;
}

const ANY_WEDGE = 'Take the least loft that lands it on the green and still lets it stop.';

export const LIE_COACHING: Record<Lie, LieCoaching> = {
  tee: {
    setup: 'Tee it low for an iron or wedge, and higher for a wood.',
    swing: 'Swing at a pace you can finish in balance.',
    outOfReach: 'Take the longest club that you can keep in play.',
    wedge: ANY_WEDGE,
  },
  fairway: {
    swing: 'Strike the ball first and brush the turf just after it.',
    wedge: ANY_WEDGE,
  },
  first_cut: {
    runs: true,
    ball: -1,
    isSteep: true,
    swing: 'Come down a little steeper than from the fairway.',
    club: 'It will spin a little less, so allow for some run.',
    wedge: 'Take a gap or sand wedge, and allow for a little extra run.',
  },
  rough: {
    runs: true,
    ball: -1,
    isSteep: true,
    swing: 'Come down a little steeper, so less grass gets between face and ball.',
    club: 'It will come out with less spin and run on.',
    wedge: 'Take a sand wedge and land it short, because it will run on.',
    mistake: 'Flying it all the way to the flag. From rough it will not stop there.',
  },
  flyer: {
    runs: true,
    gripDown: true,
    swing: 'Make a shorter swing at your normal rhythm.',
    club: 'It will jump and run, so play to land short of the flag.',
    wedge: 'Take a sand wedge and land it short, because it will come out hot.',
    mistake: 'Going long. The ball comes out hot, with little spin.',
  },
  deep_rough: {
    reachYd: 165,
    runs: true,
    isSteep: true,
    setup: 'Open the face slightly and hold on firmly.',
    swing: 'Hinge your wrists early and come down steeply.',
    club: 'No long irons from here: if that takes one, wedge it back to the fairway.',
    outOfReach: 'No long irons from here: wedge it back to the fairway.',
    wedge: 'Take your most lofted wedge, and expect it to run.',
    mistake: 'Letting the grass shut the face, which leaves it low and short.',
  },
  fairway_bunker: {
    reachYd: 200,
    gripDown: true,
    setup: 'Dig your feet in a little.',
    swing: 'Keep your legs quiet and pick the ball off before the sand.',
    club: 'Clear the lip first: if that club will not, take more loft and lay up.',
    outOfReach: 'Lay up with a club that is sure to clear the lip.',
    wedge: 'Take a wedge with plenty of loft to clear the lip.',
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
    setup: 'Set the face square or slightly closed.',
    swing: 'Hinge early and chop down just behind the ball.',
    wedge: 'Take a sand or gap wedge. It will come out low and run.',
    mistake: 'Expecting it to stop. Allow for extra run, and settle for getting out.',
  },
  divot: {
    runs: true,
    ball: -1,
    isSteep: true,
    setup: 'Lean your weight forward.',
    swing: 'Hit down and through, ball first.',
    club: 'It will fly low and run, so land it short if the way is open.',
    wedge: 'Take a pitching or gap wedge and let it run.',
    mistake: 'Trying to scoop it out. Let it come out low.',
  },
  hardpan: {
    ball: -1,
    isSteep: true,
    setup: 'Set your hands just ahead of the ball.',
    swing: 'Swing easily and strike slightly down, ball first.',
    club: 'Among wedges, choose the one with the least bounce.',
    wedge: 'Take a low-bounce wedge or a short iron, and keep it low.',
    mistake: 'Bouncing the club into the ball and catching it thin.',
  },
  pine_straw: {
    setup: 'Settle your feet, and hover the club so the ball cannot move.',
    swing: 'Keep your feet quiet and strike the ball first.',
    wedge: 'Take a pitching wedge and keep it low.',
    mistake: 'Swinging hard enough to slip, which catches it fat.',
  },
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
    setup: 'Stand into your lead foot, with your shoulders matching the slope.',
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
