import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createBrowserDevice} from './device/browser/createBrowserDevice';
import {PhoneFrame} from './preview/PhoneFrame';

const MAX_PHONE_WIDTH_PX = 600;
const DEFAULT_API_URL = `http://${location.hostname}:3000`;

/** `?apiUrl=` overrides the default. It is kept in sessionStorage, so it applies to one tab and its frames. */
function getApiUrl(): string {
  const parameter = new URLSearchParams(location.search).get('apiUrl');
  if (parameter) sessionStorage.setItem('apiUrl', parameter);
  return sessionStorage.getItem('apiUrl') ?? DEFAULT_API_URL;
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

const config = {apiUrl: getApiUrl()};
createRoot(rootElement).render(
  window.innerWidth > MAX_PHONE_WIDTH_PX ? (
    <PhoneFrame />
  ) : (
    <App device={createBrowserDevice()} config={config} />
  ),
);
