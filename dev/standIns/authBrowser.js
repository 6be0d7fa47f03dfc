const CLOSE_POLL_INTERVAL_MS = 200;

export const authBrowser = {
  /** Opens a popup. Resolves to the URL that pages/return.html posts from it, or to null if it is closed first. */
  async openAuthSession(url) {
    const popup = open(url, 'authorization', 'width=420,height=720');
    let returnUrl = null;

    function handleMessage({ source, data }) {
      if (source === popup && data.returnUrl) {
        returnUrl = data.returnUrl;
        popup.close();
      }
    }

    addEventListener('message', handleMessage);
    while (!popup.closed) {
      await new Promise(resolve => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
    removeEventListener('message', handleMessage);
    return returnUrl;
  },
};
