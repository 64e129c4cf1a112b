/** Runs a callable's handler in this process as `user`, or signed out when `user` is null. */
export function runCallable(callable, user, data, claims = {}) {
  const token = { email: user?.email, auth_time: Math.floor(Date.now() / 1000), ...claims };
  return callable.run({
    data,
    auth: user ? { uid: user.id, token } : undefined,
    rawRequest: { ip: '127.0.0.1', headers: {} },
  });
}
