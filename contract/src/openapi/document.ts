import type { AnyObjectSchema } from 'yup';
import * as api from '../api.ts';
import { isIdParam, paramNames, PATH_PARAM, type Endpoint } from '../endpoint.ts';
import { refusalReply } from '../refusal.ts';
import { isRequired, toJsonSchema } from './jsonSchema.ts';

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(api)) {
    const operations = (paths[endpoint.path.replace(PATH_PARAM, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = { operationId, ...describe(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Racket Sports League', version: '0.1.0' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'A refusal', content: json(refusalReply) } },
    },
  };
}

function describe(endpoint: Endpoint): object {
  const { summary, access, body, upload, reply, produces = '*/*' } = endpoint;
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: parametersOf(endpoint),
    ...(body && { requestBody: { content: json(body) } }),
    ...(upload && { requestBody: { content: { 'application/octet-stream': {} } } }),
    responses: {
      200: { description: 'Done', content: reply ? json(reply) : { [produces]: {} } },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

function parametersOf(endpoint: Endpoint): object[] {
  const inPath = paramNames(endpoint).map((name) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', ...(isIdParam(name) && { format: 'uuid' }) },
  }));
  const inQuery = Object.entries(endpoint.query?.describe().fields ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    required: isRequired(field),
    schema: toJsonSchema(field),
  }));
  return [...inPath, ...inQuery];
}

function json(schema: AnyObjectSchema): object {
  return { 'application/json': { schema: toJsonSchema(schema.describe()) } };
}
