import { useEffect } from 'react';

const strips = new Set<() => void>();

/** Ends every slide and fling, so that a press or typing is not overruled by one. */
export function stopSliding(): void {
  strips.forEach((stop) => stop());
}

export function useOnStopSliding(stop: () => void): void {
  useEffect(() => {
    strips.add(stop);
    return () => void strips.delete(stop);
  }, [stop]);
}
