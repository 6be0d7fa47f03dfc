const CLOSE_POLL_INTERVAL_MS = 200;

export const authBrowser = {
  /** Opens a popup and resolves when it closes, which pages/return.html does at the end of the flow. */
  async openAuthSession(url) {
    const popup = open(url, 'authorization', 'width=420,height=720');
    while (!popup.closed) {
      await new Promise(resolve => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
  },
};
