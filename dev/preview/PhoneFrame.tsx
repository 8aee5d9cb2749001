import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {stubStateStore} from '../device/browser/stubStateStore';
import type {StubState} from '../device/stubState';

const PERMISSION_LABELS = {cameraPermission: 'Camera permission', notificationPermission: 'Notifications'};
const PERMISSION_KEYS = ['cameraPermission', 'notificationPermission'] as const;

function useStubState(): [StubState, (changes: Partial<StubState>) => void] {
  const [state, setState] = useState(stubStateStore.getState);

  useEffect(() => {
    const reloadState = () => setState(stubStateStore.getState());
    window.addEventListener('storage', reloadState);
    return () => window.removeEventListener('storage', reloadState);
  }, []);

  function updateState(changes: Partial<StubState>): void {
    stubStateStore.setState(changes);
    setState(stubStateStore.getState());
  }

  return [state, updateState];
}

function OutputList({title, items}: {title: string; items: ReactNode[]}): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {items.length === 0 && <p>None yet</p>}
      <ul>{items.map((item, index) => <li key={index}>{item}</li>).reverse()}</ul>
    </section>
  );
}

/** The desktop page: the app in a phone-sized iframe, beside the stub adapters' inputs and outputs. */
export function PhoneFrame(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [state, updateState] = useStubState();

  return (
    <main className="phone-frame">
      <iframe ref={iframeRef} title="Pricelark" src="/" />
      <aside>
        <h2>Stub device</h2>
        <p>Click the viewfinder for another sample invoice. Go offline in the browser’s developer tools.</p>
        {PERMISSION_KEYS.map(key => (
          <label key={key}>
            {PERMISSION_LABELS[key]}
            <select value={state[key]} onChange={({target}) => updateState({[key]: target.value})}>
              <option>undetermined</option>
              <option>granted</option>
              <option>denied</option>
            </select>
          </label>
        ))}
        <label>
          WhatsApp is installed
          <input
            type="checkbox"
            checked={state.isWhatsAppInstalled}
            onChange={({target}) => updateState({isWhatsAppInstalled: target.checked})}
          />
        </label>
        <OutputList
          title="Notifications"
          items={state.notifications.map(({id, title, body}) => (
            <button onClick={() => iframeRef.current?.contentWindow?.pressNotification(id)}>
              {`${title}\n${body}`}
            </button>
          ))}
        />
        <OutputList title="Opened links" items={state.openedUrls} />
        <OutputList
          title="Shared"
          items={state.sharedItems.map(item =>
            'text' in item ? (
              item.text
            ) : (
              <a href={item.uri} download={item.name}>
                {item.name}
              </a>
            ),
          )}
        />
        <OutputList title="Clipboard" items={state.clipboardText === null ? [] : [state.clipboardText]} />
      </aside>
    </main>
  );
}
