/**
 * Registers the service worker that keeps the app's files. A new version waits until the next
 * start. Call this once the tab holds the register and before it shows a form: no other page is
 * then running on the old files, and a reload loses nothing.
 */
export async function keepCodeOffline() {
  if (__DEV__) return;
  const { serviceWorker } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && serviceWorker.controller) {
    const takeOver = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    waiting.postMessage({ type: 'SKIP_WAITING' });
    await takeOver;
    location.reload();
    await new Promise(() => {});
  }
  // With no network this fails, and the worker that is there goes on.
  serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => {});
}
