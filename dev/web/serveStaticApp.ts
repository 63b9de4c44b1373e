import express, { type RequestHandler } from 'express';

/** Serves the build in `root`, with index.html for the app's own routes. */
export function serveStaticApp(root: string): RequestHandler {
  return express
    .Router()
    .use(express.static(root))
    .use('/assets', (_, response) => response.sendStatus(404))
    .use((_, response) => response.sendFile('index.html', { root }));
}
