import { readPreviewState } from './previewState';

const CONNECTIVITY_EVENTS = ['online', 'offline', 'storage'];

export function fetchUnlessOffline(...args) {
  return readPreviewState('isOffline')
    ? Promise.reject(new TypeError('Network request failed'))
    : fetch(...args);
}

export const connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of CONNECTIVITY_EVENTS) {
      addEventListener(
        eventName,
        () => listener(navigator.onLine && !readPreviewState('isOffline')),
        { signal: controller.signal },
      );
    }
    return () => controller.abort();
  },
};
