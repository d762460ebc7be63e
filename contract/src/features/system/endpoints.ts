import { endpoint } from '../../endpoint.ts';
import { choice, record } from '../../fields.ts';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 while the database does, and 503 otherwise',
  reply: record({ status: choice(['ok']) }),
});

export const getOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  access: 'public',
  summary: 'This document',
  produces: 'application/json',
});
