import type { Gravity } from '@/lib/golf/level';

import { SAMPLE_MS, type TiltAccess, type TiltSensor } from './tilt-sensor';

const RADIANS_PER_DEGREE = Math.PI / 180;
const FIRST_EVENT_MS = 1500;

/** Missing from a page that is not secure. Only some browsers ask permission. */
type OrientationApi = { requestPermission?: () => Promise<PermissionState> } | undefined;

// Browsers round acceleration to a whole 1% of slope, but angles to 0.17%.
export const tilt: TiltSensor = {
  async request() {
    const api = window.DeviceOrientationEvent as OrientationApi;
    const permission = await api?.requestPermission?.().catch(() => 'denied');
    return permission === 'denied' ? 'refused' : awaitFirstEvent();
  },

  watch(onSample) {
    let latest: Gravity | null = null;
    const keep = (event: DeviceOrientationEvent): void => void (latest = gravityOf(event));
    window.addEventListener('deviceorientation', keep);
    // A browser reports only changes, and none at all to a hidden page.
    const timer = setInterval(() => latest && !document.hidden && onSample(latest), SAMPLE_MS);
    return () => {
      window.removeEventListener('deviceorientation', keep);
      clearInterval(timer);
    };
  },
};

/** With no sensor, a browser sends one empty event or none. */
function awaitFirstEvent(): Promise<TiltAccess> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(FIRST_EVENT_MS);
    signal.addEventListener('abort', () => resolve('missing'));
    window.addEventListener(
      'deviceorientation',
      (event) => resolve(gravityOf(event) ? 'granted' : 'missing'),
      { once: true, signal },
    );
  });
}

function gravityOf({ beta, gamma }: DeviceOrientationEvent): Gravity | null {
  if (beta === null || gamma === null) return null;
  const [pitch, roll] = [beta * RADIANS_PER_DEGREE, gamma * RADIANS_PER_DEGREE];
  return {
    x: -Math.cos(pitch) * Math.sin(roll),
    y: Math.sin(pitch),
    z: Math.cos(pitch) * Math.cos(roll),
  };
}
