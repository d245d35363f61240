import { assertToleratesCorruption, formatClues } from '@/scanner/testing/clueAssertions';
import { buildHttpResponse } from '@/scanner/testing/packets';

import { httpProtocol } from './http';

const { parseBanner } = httpProtocol;

// The chunk boundary splits the two UTF-8 bytes of "ü".
const CHUNKED_PAGE = Buffer.from(
  'HTTP/1.1 200 OK\r\nServer: httpd\r\nTransfer-Encoding: Chunked\r\n\r\n' +
    '9;name=value\r\n<title>K\xc3\r\nC\r\n\xbcche</title>\r\n0\r\n\r\n',
  'latin1',
);

it('decodes a chunked body', () => {
  expect(formatClues(parseBanner(CHUNKED_PAGE).clues)).toContain('pageTitle=Küche');
});

it('accepts LF line ends and any header case', () => {
  const page = Buffer.from('HTTP/1.0 200\nsErVeR:GoAhead-Webs\nCONTENT-TYPE: TEXT/HTML\n\n');

  expect(parseBanner(page)).toMatchObject({ banner: 'GoAhead-Webs', http: { isHtml: true } });
});

it('decodes entities in the title', () => {
  const page = buildHttpResponse({ body: '<TITLE id="t">\n NAS&nbsp;&ndash;&#32;R&amp;D</TITLE>' });

  expect(formatClues(parseBanner(page).clues)).toEqual(['pageTitle=NAS – R&D']);
});

it.each([
  ['ISO-8859-1 in a header', 'Content-Type: text/html; charset=ISO-8859-1', '', 'K\xfcche'],
  ['Windows-1252 in the page', 'Connection: close', '<meta charset="windows-1252">', 'K\xfcche'],
  ['ISO-8859-1 for UTF-8', 'Content-Type: text/html; charset=iso-8859-1', '', 'K\xc3\xbcche'],
])('decodes the title of a page that declares %s', (_description, header, meta, title) => {
  const text = `HTTP/1.1 200 OK\r\n${header}\r\n\r\n${meta}<title>${title}</title>`;

  expect(formatClues(parseBanner(Buffer.from(text, 'latin1')).clues)).toEqual(['pageTitle=Küche']);
});

it('omits a title in GB2312', () => {
  const text =
    'HTTP/1.1 200 OK\r\n\r\n<meta charset="gb2312"><title>\xc2\xb7\xd3\xc9\xc6\xf7</title>';

  expect(parseBanner(Buffer.from(text, 'latin1')).clues).toEqual([]);
});

it.each(['utf8', 'latin1'] as const)('decodes a realm in %s', (encoding) => {
  const text = 'HTTP/1.1 401 Unauthorized\r\nWWW-Authenticate: Basic realm="Büro"\r\n\r\n';

  expect(formatClues(parseBanner(Buffer.from(text, encoding)).clues)).toEqual(['realm=Büro']);
});

it('requests an uncompressed page', () => {
  const { request } = httpProtocol.createReadOptions('192.0.2.1', 80);

  expect(Buffer.from(request).toString()).toContain('\r\nAccept-Encoding: identity\r\n');
});

it('takes the realm and not the title of a 401 response', () => {
  const page = buildHttpResponse({
    status: 'HTTP/1.1 401 Unauthorized',
    headers: ['WWW-Authenticate: Digest nonce="1f", realm="NETGEAR R7000"'],
    body: '<title>401 Unauthorized</title>',
  });

  expect(formatClues(parseBanner(page).clues)).toEqual(['realm=NETGEAR R7000']);
});

it.each([
  [true, { status: 'HTTP/1.1 302 Found', headers: ['location: HTTPS://192.0.2.1/'] }],
  [false, { status: 'HTTP/1.1 302 Found', headers: ['Location: /login'] }],
  [true, { body: '<meta http-equiv="Refresh" content="0; URL=https://192.0.2.1/">' }],
  [false, { body: '<a href="https://example.com/">Help</a>' }],
])('sets redirectsToHttps to %s for %j', (expected, response) => {
  expect(parseBanner(buildHttpResponse(response)).http.redirectsToHttps).toBe(expected);
});

it('does not classify a JSON response as HTML', () => {
  const page = buildHttpResponse({ headers: ['Content-Type: application/json'], body: '{}' });

  expect(parseBanner(page).http.isHtml).toBe(false);
});

it('gives no HTTP summary for an RTSP response', () => {
  expect(parseBanner(buildHttpResponse({ status: 'RTSP/1.0 200 OK' })).http).toBeNull();
});

it.each([
  [true, 'HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nü'],
  [false, 'HTTP/1.1 200 OK\r\nContent-Length: 3\r\n\r\nü'],
  [true, 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n1\r\na\r\n0\r\n\r\n'],
  [false, 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nff\r\na'],
  [true, 'HTTP/1.1 200 OK\r\n\r\n<html></html>'],
  [false, 'HTTP/1.1 200 OK\r\nServer: ht'],
])('sets read completion to %s after %j', (expected, text) => {
  const { isComplete } = httpProtocol.createReadOptions('192.0.2.1', 80);

  expect(isComplete(Buffer.from(text))).toBe(expected);
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(CHUNKED_PAGE, (payload) => parseBanner(payload).clues);
});
