const http = require('node:http');

const READY_STATES = { opened: 1, headersReceived: 2, loading: 3, done: 4 };

/**
 * The part of `XMLHttpRequest` that Firestore's transport uses. As on a phone, `responseText` grows
 * while the response arrives; without that, Firestore stalls until it falls back to long polling.
 */
exports.StreamingRequest = class StreamingRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = null;

  #request;
  #responseHeaders = {};

  open(method, url) {
    // The emulator closes each connection without saying so, so no agent may reuse one.
    this.#request = http.request(url, { method, agent: false });
    this.#request.on('response', (response) => this.#readResponse(response));
    this.#request.on('error', () => this.#reportFailure());
    this.readyState = READY_STATES.opened;
  }

  setRequestHeader(name, value) {
    this.#request.setHeader(name, value);
  }

  send(body) {
    this.#request.end(body);
  }

  abort() {
    this.#request.destroy();
  }

  getResponseHeader(name) {
    return this.#responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    const headers = Object.entries(this.#responseHeaders);
    return headers.map(([name, value]) => `${name}: ${value}\r\n`).join('');
  }

  #readResponse(response) {
    this.status = response.statusCode;
    this.#responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', (text) => {
      this.responseText += text;
      this.#setReadyState(READY_STATES.loading);
    });
    response.on('end', () => this.#setReadyState(READY_STATES.done));
    response.on('error', () => this.#reportFailure());
    this.#setReadyState(READY_STATES.headersReceived);
  }

  #reportFailure() {
    this.status = 0;
    this.#setReadyState(READY_STATES.done);
  }

  #setReadyState(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
};
