const hostFetch = fetch;

/**
 * A `fetch` that never reuses a connection. Module loading blocks the event loop for seconds, in
 * which an emulator closes its idle sockets; the next request on one of them would fail.
 */
exports.fetchAndClose = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return hostFetch(request);
};
