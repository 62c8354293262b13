import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { NotFoundError } from '../../lib/errors.js';
import type { RoutePlugin } from '../context.js';

const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const assetParamsSchema = z.object({
  directory: z.enum(['page', 'pdfjs', 'cmaps', 'fonts', 'iccs', 'wasm']),
  fileName: z.string().regex(/^\w[\w.-]*$/),
});

const ASSET_DIRECTORIES = {
  page: fileURLToPath(new URL('../../../viewer', import.meta.url)),
  // The legacy build also runs in the WebViews of older phones.
  pdfjs: path.join(PDFJS_DIRECTORY, 'legacy/build'),
  cmaps: path.join(PDFJS_DIRECTORY, 'cmaps'),
  fonts: path.join(PDFJS_DIRECTORY, 'standard_fonts'),
  iccs: path.join(PDFJS_DIRECTORY, 'iccs'),
  wasm: path.join(PDFJS_DIRECTORY, 'wasm'),
};

const MIMES_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

// `wasm-unsafe-eval` admits the image decoders of pdf.js. It does not allow `eval`.
const VIEWER_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "connect-src 'self'",
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The static page that shows PDFs and text in the app's WebView. It holds no data, so it needs no token. */
export const viewerRoutes: RoutePlugin = async (app) => {
  app.get(
    '/viewer/:directory/:fileName',
    { config: { access: 'public' }, schema: { hide: true, params: assetParamsSchema } },
    async ({ params: { directory, fileName }, headers }, reply) => {
      const content = await readFile(path.join(ASSET_DIRECTORIES[directory], fileName)).catch(() => {
        throw new NotFoundError('Viewer asset', `${directory}/${fileName}`);
      });
      // pdf.js is 1.7 MB, so a WebView keeps it and only asks whether it has changed.
      const entityTag = `"${createHash('sha256').update(content).digest('base64url')}"`;
      reply.headers({ 'cache-control': 'no-cache', 'content-security-policy': VIEWER_POLICY, etag: entityTag });
      if (headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();
      return reply.type(MIMES_BY_EXTENSION[path.extname(fileName)] ?? 'application/octet-stream').send(content);
    },
  );
};
