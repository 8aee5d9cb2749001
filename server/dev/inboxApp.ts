import escapeHtml from 'escape-html';
import express, {type Express} from 'express';
import type {ReceivedMessage, SmtpInbox} from './smtpInbox.ts';

function renderMessage({to, from, subject, text}: ReceivedMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>${escapeHtml(`From ${from} to ${to.join(', ')}`)}</small>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

function renderInboxPage(messages: ReceivedMessage[]): string {
  return `<!doctype html>
    <meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Pricelark development inbox</title>
    <style>
      body {font-family: system-ui, sans-serif; max-width: 640px; margin: 32px auto}
      article {border-top: 1px solid #ccc}
      pre {font: inherit; white-space: pre-wrap}
    </style>
    <h1>Development inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail yet.</p>'}`;
}

/** Shows the inbox as a page at /, and as JSON at /messages?to=address. */
export function createInboxApp(inbox: SmtpInbox): Express {
  return express()
    .get('/', (_request, response) => response.send(renderInboxPage(inbox.getMessages())))
    .get('/messages', (request, response) => {
      const recipient = typeof request.query.to === 'string' ? request.query.to : undefined;
      response.json(inbox.getMessages(recipient).map(({parsedMail, ...message}) => message));
    });
}
