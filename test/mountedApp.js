import { listUnlabeledControls } from './controlLabels';

let mountedApp = null;

/** Registers the result of rendering the app, for the checks and the teardown below. */
export function setMountedApp(renderResult) {
  mountedApp = renderResult;
}

export function expectLabeledControls() {
  expect(listUnlabeledControls(mountedApp.container)).toEqual([]);
}

// As a setup file, this runs before Testing Library's cleanup. That one yields
// to the event loop first, where the app's timers would fire outside act().
afterEach(async () => {
  if (!mountedApp) {
    return;
  }
  try {
    expectLabeledControls();
    await mountedApp.unmount();
  } finally {
    mountedApp = null;
  }
});
