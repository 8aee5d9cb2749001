import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {ResponseConfig} from '@asteasolutions/zod-to-openapi';
import type {Response} from 'express';
import type {z} from 'zod';

/** A route's successful response: its OpenAPI entry, and how to send a handler's result. */
export interface ResponseType<Result> {
  status: number;
  content?: ResponseConfig['content'];
  send(response: Response, result: Result): void | Promise<void>;
}

export interface FileResult {
  contentType: string;
  content: Buffer | Readable;
  /** Makes the response an attachment with this name. */
  fileName?: string;
}

/** Parsing the result removes every property that the schema does not declare. */
export function createJsonResponse<Result>(schema: z.ZodType<Result>, status = 200): ResponseType<Result> {
  return {
    status,
    content: {'application/json': {schema}},
    send(response, result) {
      response.status(status).json(schema.parse(result));
    },
  };
}

export const emptyResponse: ResponseType<unknown> = {
  status: 204,
  send(response) {
    response.status(204).end();
  },
};

export function createFileResponse(contentTypes: readonly string[]): ResponseType<FileResult> {
  return {
    status: 200,
    content: Object.fromEntries(
      contentTypes.map(type => [type, {schema: {type: 'string', format: 'binary'}}]),
    ),
    async send(response, {contentType, content, fileName}) {
      if (fileName) response.attachment(fileName);
      response.type(contentType);
      if (Buffer.isBuffer(content)) response.send(content);
      else await pipeline(content, response);
    },
  };
}
