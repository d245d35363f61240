import { decodeHTML } from 'entities';

import { PAGE_READ_LIMITS } from '@/config/scan';
import { createClues } from '@/scanner/clues';

import { type BannerProtocol, createBanner, EMPTY_BANNER } from './BannerProtocol';
import { encodeGetRequest, type HttpResponse, parseHttpResponse } from './httpMessage';

// The quantifiers are bounded, so that a hostile page cannot cause quadratic backtracking.
const TITLE_ELEMENT = /<title[^<>]{0,200}>([^<]{0,1000})<\/title/i;
const META_ELEMENT = /<meta[^<>]{0,500}>/gi;
const HTML_START_TAG = /<(!doctype html|html|head|body)\b/i;
const REALM_PARAMETER = /realm=(?:"([^"]*)"|([^\s,"]+))/i;

function getStatusClass({ statusCode }: HttpResponse): number {
  return Math.floor(statusCode / 100);
}

function isHtml({ headers, body }: HttpResponse): boolean {
  const contentType = headers.get('content-type');
  return contentType ? /html/i.test(contentType) : HTML_START_TAG.test(body);
}

function isHttpsRedirect(response: HttpResponse): boolean {
  if (getStatusClass(response) === 3)
    return /^https:/i.test(response.headers.get('location') ?? '');
  const metaElements = response.body.match(META_ELEMENT) ?? [];
  return metaElements.some(
    (element) => /refresh/i.test(element) && /url=['"]?https:/i.test(element),
  );
}

/** The title of a redirect or an error page describes the status and not the device. */
function extractTitle(response: HttpResponse): string | null {
  const title = TITLE_ELEMENT.exec(response.body)?.[1];
  return title && getStatusClass(response) === 2 ? decodeHTML(title) : null;
}

function extractRealm({ headers }: HttpResponse): string | undefined {
  const [, quotedRealm, bareRealm] =
    REALM_PARAMETER.exec(headers.get('www-authenticate') ?? '') ?? [];
  return quotedRealm ?? bareRealm;
}

function isPageComplete(received: Uint8Array): boolean {
  const response = parseHttpResponse(received);
  return response !== null && (response.isComplete || /<\/html>/i.test(response.body));
}

export const httpProtocol: BannerProtocol = {
  createReadOptions: (ip, port) => ({
    ...PAGE_READ_LIMITS,
    request: encodeGetRequest(ip, port, '/'),
    isComplete: isPageComplete,
  }),

  parseBanner(received) {
    const response = parseHttpResponse(received);
    if (response?.protocol !== 'HTTP') return EMPTY_BANNER;

    const clues = createClues('http', {
      software: response.headers.get('server'),
      pageTitle: extractTitle(response),
      realm: extractRealm(response),
    });
    return createBanner(clues, {
      statusCode: response.statusCode,
      isHtml: isHtml(response),
      redirectsToHttps: isHttpsRedirect(response),
    });
  },
};
