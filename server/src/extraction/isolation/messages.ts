/** What a child process sends: 'ready' once, then one 'response' or 'error' for each request. */
export type ChildMessage<Response> =
  {type: 'ready'} | {type: 'response'; response: Response} | {type: 'error'; error: Error};
