export function onUncaughtError(listener: (error: unknown) => void): void {
  window.addEventListener('error', (event) => listener(event.error));
}
