import { onRequest } from 'firebase-functions/https';

import { getAssociationFile } from './appAssociation';
import { renderLandingPage } from './landingPage';

/** Serves the link domain. */
export const serveLink = onRequest((request, response) => {
  const body = getAssociationFile(request.path) ?? renderLandingPage(request.path);
  if (body) response.set('Cache-Control', 'public, max-age=3600').send(body);
  else response.status(404).type('text').send('This link is not valid.');
});
