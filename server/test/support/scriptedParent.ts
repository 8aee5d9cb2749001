import {createProcessClient} from '../../src/extraction/isolation/createProcessClient.ts';

// Prints the id of a child that is blocked in a request.
const client = createProcessClient(new URL('./scriptedProcess', import.meta.url));
await client.waitUntilReady();
const response = client.sendRequest('hang');
setTimeout(() => console.log(String(client.getProcessId())), 200);
await response;
