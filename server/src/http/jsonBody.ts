import {promisify} from 'node:util';
import express from 'express';

/** Parses every content type as JSON, so that a body with a missing Content-Type is never silently ignored. */
export const parseJsonBody = promisify(express.json({limit: '1mb', type: () => true}));
