import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

const TITLE = 'Wattvane API';

const DESCRIPTION = [
  "Europe's electricity prices, generation, gas storage, flows and reserves, from official sources.",
  'No key is needed. Null means missing, and zero is a value. Instants are in UTC, and rows run',
  'oldest first. The `Data-Source` header names the providers, whose credit and licence are at',
  '`/sources`.',
].join(' ');

/** Serves /openapi.json and /docs for every route that is registered afterwards. */
export async function registerDocumentation(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: TITLE, description: DESCRIPTION, version } },
    transform: jsonSchemaTransform,
  });

  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: TITLE },
    uiConfig: { layout: 'BaseLayout', tryItOutEnabled: true, validatorUrl: null },
    staticCSP: {
      'default-src': "'self'",
      'img-src': "'self' data:",
      'style-src': "'self' 'unsafe-inline'",
      'frame-ancestors': "'none'",
    },
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
