import path from 'node:path';

import { onRequest } from 'firebase-functions/https';

import { buildAndroidAssociation, buildAppleAssociation } from './linkPage/appAssociations';
import {
  HOME_PAGE,
  INVITATION_PAGE,
  NOT_FOUND_PAGE,
  type PageContent,
  POSITION_PAGE,
} from './linkPage/pageContent';
import { TITLE_FONT_FILE } from './linkPage/pageStyle';
import { CONTENT_SECURITY_POLICY, renderPage } from './linkPage/renderPage';
import { linkPageSettingsSchema } from './linkPage/settings';
import { FUNCTION_OPTIONS } from './runtime/options';

const RESPONSE_HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const ASSOCIATION_BUILDER_BY_PATH = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAssociation],
  ['/.well-known/assetlinks.json', buildAndroidAssociation],
]);

const PAGE_BY_PATH = new Map([
  ['', HOME_PAGE],
  ['/join', INVITATION_PAGE],
  ['/p', POSITION_PAGE],
]);

/** Ignores a trailing slash, and a fragment whose "#" a messenger has encoded. */
function findPage(requestPath: string): PageContent | undefined {
  return PAGE_BY_PATH.get(requestPath.replace(/\/?(%23.*)?$/, ''));
}

export const serveLinkPage = onRequest(FUNCTION_OPTIONS, (request, response) => {
  // Parsed here: all functions share one bundle, and a bad value must not stop the others.
  const settings = linkPageSettingsSchema.parse(process.env);
  const association = ASSOCIATION_BUILDER_BY_PATH.get(request.path)?.(settings);
  response.set(RESPONSE_HEADERS);

  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
  } else if (association) {
    response.json(association);
  } else if (path.posix.basename(request.path) === TITLE_FONT_FILE) {
    response.sendFile(TITLE_FONT_FILE, { root: __dirname });
  } else {
    const page = findPage(request.path);
    response.status(page ? 200 : 404).send(renderPage(page ?? NOT_FOUND_PAGE, settings));
  }
});
