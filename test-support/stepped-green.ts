const TICK_S = 0.0005;

/**
 * Hits a putt as told and moves it a tick at a time, by Newton's laws alone. It shares no code
 * with the solver. Gives the closest pass to the cup's center, and the path rolled after it.
 */
export function hitPutt({ distanceFt, stimp, segments }, { aimIn, paceFt }) {
  let edge = 0;
  const bands = segments.map((each) => ({
    until: (edge += (each.lengthPct / 100) * distanceFt),
    ax: (-5 / 7) * 0.32174 * each.sideSlopePct,
    ay: (-5 / 7) * 0.32174 * each.slopePct,
  }));
  const { sqrt } = Math;
  const angle = Math.atan2(aimIn / 12, distanceFt);
  let speed = sqrt(3.6 * paceFt);
  let [x, y, vx, vy] = [0, 0, speed * Math.sin(angle), speed * Math.cos(angle)];
  let [missFt, pastFt, seconds] = [Infinity, 0, 0];

  for (let time = 0; speed > 0.003 && time < 120; time += TICK_S) {
    let band = 0;
    while (band < bands.length - 1 && y >= bands[band].until) band++;
    const dvx = (bands[band].ax - ((18 / stimp) * vx) / speed) * TICK_S;
    const dvy = (bands[band].ay - ((18 / stimp) * vy) / speed) * TICK_S;
    x += (vx + dvx / 2) * TICK_S;
    y += (vy + dvy / 2) * TICK_S;
    vx += dvx;
    vy += dvy;
    speed = sqrt(vx * vx + vy * vy);
    pastFt += speed * TICK_S;

    const gapFt = sqrt(x * x + (y - distanceFt) * (y - distanceFt));
    if (gapFt < missFt) {
      missFt = gapFt;
      pastFt = 0;
      seconds = time;
    }
  }
  return { missIn: 12 * missFt, pastIn: 12 * pastFt, seconds };
}
