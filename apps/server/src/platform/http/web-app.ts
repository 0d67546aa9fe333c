import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../package';

export interface Preview {
  title: string;
  description: string;
  imageUrl: string;
}

const NOT_BUILT =
  '<!doctype html><title>Fieldday</title><p>The web app is not built. Run <code>npm run build</code>.';

/** The web app's one page. With a preview, it carries the tags that messengers show for a link. */
export async function webPage(preview?: Preview): Promise<string> {
  const page = await readFile(join(WEB_APP_DIR, 'index.html'), 'utf8').catch(() => NOT_BUILT);
  if (!preview) return page;
  const tags = Object.entries({
    title: preview.title,
    description: preview.description,
    image: preview.imageUrl,
  })
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`)
    .join('');
  const card =
    '<meta name="twitter:card" content="summary_large_image"><meta name="robots" content="noindex">';
  return page.replace(
    /<title>.*?<\/title>/,
    () => `<title>${escapeHtml(preview.title)}</title>${tags}${card}`,
  );
}

const HASHED_NAME = /[0-9a-f]{32}/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', async ({ params: { '*': path } }, reply) => {
    // Screens have no dots in their addresses, and files all have one.
    if (path.includes('.'))
      return reply.sendFile(path, HASHED_NAME.test(path) ? { maxAge: '1y', immutable: true } : {});
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(await webPage());
  });
}
