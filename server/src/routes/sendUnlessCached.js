/** Sends `body` as JSON with `contentHash` as its ETag, or 304 if the client has that ETag. */
export function sendUnlessCached(request, response, contentHash, body) {
  response.set({ ETag: `W/"${contentHash}"`, 'Cache-Control': 'no-cache' });
  // Not `request.fresh`: it is false under "Cache-Control: no-cache", which
  // fetch adds to a request that sets If-None-Match.
  if (request.get('If-None-Match')?.includes(`"${contentHash}"`)) {
    response.status(304).end();
  } else {
    response.json(body);
  }
}
