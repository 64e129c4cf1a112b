import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';

async function fetchJson(url) {
  return (await fetch(url)).json();
}

/** The messages that the mail catcher has received for `email`, newest first. */
function fetchMessages(email) {
  return fetchJson(`http://${LOOPBACK_HOST}:${PORTS.inbox}/?to=${encodeURIComponent(email)}`);
}

export async function fetchEmailCode(email) {
  const [message] = await fetchMessages(email);
  return message.text.match(/\d{6}/)[0];
}

/** The types of the emails that Firebase Authentication would have sent to `email`. */
export async function fetchAuthEmailTypes(email) {
  const { oobCodes } = await fetchJson(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return oobCodes.filter((code) => code.email === email).map((code) => code.requestType);
}
