import { createHash } from 'node:crypto';

import type { PageContent } from './pageContent';
import { PAGE_SCRIPT } from './pageScript';
import { PAGE_STYLE } from './pageStyle';
import type { LinkPageSettings } from './settings';

function buildHashSource(inlineText: string): string {
  return `'sha256-${createHash('sha256').update(inlineText).digest('base64')}'`;
}

/** Allows the page's own script, style and font. No request can carry the fragment away. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${buildHashSource(PAGE_SCRIPT)}`,
  `style-src ${buildHashSource(PAGE_STYLE)}`,
  "font-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const ARROW = `<path d="M50 7 80 79 50 64 20 79Z" transform="rotate(38) scale(.9) translate(-50 -50)" fill="#5cf0cf" stroke="#5cf0cf" stroke-width="10" stroke-linejoin="round"/>`;

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-58 -58 116 116"><rect x="-58" y="-58" width="116" height="116" rx="26" fill="#0c1114"/>${ARROW}</svg>`;

const ILLUSTRATION = `
<svg class="illustration" viewBox="-172 -172 344 344" aria-hidden="true">
  <circle class="ring" r="62" opacity=".4"/>
  <circle class="ring" r="116" opacity=".26"/>
  <circle class="ring" r="170" opacity=".14"/>
  ${ARROW}
  <g transform="translate(72 -91)"><circle r="22" fill="#ff9ec7"/><text y="6">S</text></g>
  <g transform="translate(-100 -137)"><circle r="22" fill="#8cc8ff"/><text y="6">Y</text></g>
  <g transform="translate(-110 36)"><circle r="22" fill="#b9a5ff"/><text y="6">IR</text></g>
  <g transform="translate(118 122)"><circle r="22" fill="#ffb088"/><text y="6">K</text></g>
</svg>`;

function escapeAttribute(value: string): string {
  return value.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
}

function renderLinkActions({ link }: PageContent): string {
  if (!link) return '';
  return `
<div id="actions" data-path="${link.path}" data-paste-hint="${link.pasteHint}" hidden>
  <div class="buttons">
    <a id="open" class="button primary">Open app</a>
    <button id="copy" class="button" type="button">Copy link</button>
  </div>
  <p id="status" class="small" role="status"></p>
</div>
<p id="incomplete" class="warning" hidden>Part of this link is missing. Ask your friend to send it again.</p>
<noscript><p class="warning">Copy this page’s address. ${link.pasteHint}</p></noscript>
<script>${PAGE_SCRIPT}</script>`;
}

function renderStoreButton(label: string, url: string | undefined): string {
  return url ? `<a class="button" href="${escapeAttribute(url)}">${label}</a>` : '';
}

function renderStoreCard({ link }: PageContent, settings: LinkPageSettings): string {
  const buttons =
    renderStoreButton('App Store', settings.APP_STORE_URL) +
    renderStoreButton('Google Play', settings.PLAY_STORE_URL);
  if (!buttons) return '';
  return `
<section class="card">
  <h2>${link ? 'Don’t have the app yet?' : 'Get the app'}</h2>
  <p class="secondary small">${link ? 'Install it, then tap your friend’s link again.' : 'Create a crew and invite your friends with a link.'}</p>
  <div class="buttons">${buttons}</div>
</section>`;
}

export function renderPage(content: PageContent, settings: LinkPageSettings): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#0c1114">
<meta name="description" content="${content.description}">
<meta property="og:site_name" content="Thataway">
<meta property="og:title" content="${content.title}">
<meta property="og:description" content="${content.description}">
<title>${content.title} · Thataway</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(ICON)}">
<style>${PAGE_STYLE}</style>
</head>
<body>
<main>
${ILLUSTRATION}
<p class="brand">Thataway</p>
<h1>${content.title}</h1>
<p class="secondary">${content.description}</p>
${renderLinkActions(content)}
${renderStoreCard(content, settings)}
<footer class="secondary small">No sign-up. End-to-end encrypted.</footer>
</main>
</body>
</html>`;
}
