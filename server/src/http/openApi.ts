import type { Router } from './router';

/** Serves the document that `app`'s route definitions generate. */
export function serveOpenApiDocument(app: Router): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
    description: "A driver's access token, from `POST /auth/login`.",
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'apiKey', {
    type: 'http',
    scheme: 'bearer',
    description: "A fleet's API key, from the admin command.",
  });
  const document = JSON.stringify(
    app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: {
        title: 'Cabsight',
        version: '1.0.0',
        description: 'Units are metric. Times are ISO 8601 with an offset, and returned in UTC.',
      },
    }),
  );
  app.get('/openapi.json', (context) =>
    context.body(document, 200, { 'Content-Type': 'application/json' }),
  );
}
