import express, {type Express} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import type {Dependencies} from './dependencies.ts';
import {handleError} from './http/errorHandler.ts';
import {ApiError} from './http/errors.ts';
import {routes} from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use(
    pinoHttp({
      logger: dependencies.logger,
      // Headers hold tokens and query strings hold users' text, so neither is logged.
      serializers: {
        req: ({id, method, url}: {id: number; method: string; url: string}) => ({
          id,
          method,
          path: url.split('?')[0],
        }),
        res: ({statusCode}: {statusCode: number}) => ({statusCode}),
      },
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => route.respond(dependencies, request, response));
  }
  app.use(request => {
    throw new ApiError('not_found', `no route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
