import { APPLICATION_ID } from './appAssociation';

// Only characters that are inert in HTML match, so the path needs no escaping.
const LINK_PATH_PATTERN = /^\/(users|trips|insights|plans\/shared)\/[\w-]{1,128}$/;

const HEADINGS: Record<string, string> = {
  users: 'A traveler shared their profile with you',
  trips: 'A traveler shared a trip with you',
  insights: 'A traveler shared a tip with you',
  'plans/shared': 'A traveler shared a plan with you',
};

const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #fff;
    background: linear-gradient(#064e3b, #047857); font: 17px/1.5 system-ui; text-align: center }
  main { padding: 24px; max-width: 360px }
  h1 { margin: 8px 0 32px; font-size: 28px; line-height: 1.2 }
  a { display: block; padding: 12px; color: inherit }
  .open { margin-bottom: 16px; border-radius: 12px; background: #fff; color: #065f46;
    font-weight: 600; text-decoration: none }`;

/**
 * The page for a browser that did not hand the link to the app, or null for an unknown `path`.
 * It shows none of the linked content, because all content requires sign-in.
 */
export function renderLandingPage(path: string): string | null {
  const linkType = LINK_PATH_PATTERN.exec(path)?.[1];
  if (!linkType) return null;
  const appStoreUrl = process.env.APP_STORE_URL;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<meta property="og:title" content="${HEADINGS[linkType]}">
<title>Wayleaf</title>
<style>${STYLES}</style>
<main>
<strong>Wayleaf</strong>
<h1>${HEADINGS[linkType]}</h1>
<a class="open" href="wayleaf:/${path}">Open in Wayleaf</a>
${appStoreUrl ? `<a href="${appStoreUrl}">Get it for iPhone</a>` : ''}
<a href="https://play.google.com/store/apps/details?id=${APPLICATION_ID}">Get it for Android</a>
</main>
</html>`;
}
