import {useCallback, useEffect, useState} from 'react';
import type {AppConfig} from '../config';
import type {Device} from '../device/Device';
import {Session} from '../features/auth/Session';
import {createAxiosClient} from '../services/httpClient';
import {logError} from '../utils/logError';
import {clearCachedData} from './clearUserData';
import {startRuntime, type Runtime} from './startRuntime';

type RuntimeState = {status: 'starting'} | {status: 'failed'} | {status: 'running'; runtime: Runtime};

/** Starts a runtime for the stored sign-in, and replaces it whenever the user signs in or out. */
export function useRuntimeLifecycle(device: Device, config: AppConfig): RuntimeState & {restart(): void} {
  const [state, setState] = useState<RuntimeState>({status: 'starting'});
  const [restartCount, setRestartCount] = useState(0);
  const {apiUrl} = config;

  useEffect(() => {
    const session = new Session(device.keychain, createAxiosClient(apiUrl));
    let runtime: Runtime | undefined;
    let lastStep = Promise.resolve();
    let isMounted = true;

    function runInOrder(step: () => Promise<void> | undefined): void {
      lastStep = lastStep.then(step).catch(error => {
        logError('Starting or stopping the runtime failed', error);
        if (isMounted) setState({status: 'failed'});
      });
    }

    async function replaceRuntime(): Promise<void> {
      if (!isMounted) return;
      setState({status: 'starting'});
      await runtime?.stop();
      if (runtime?.isSignedIn) await clearCachedData(device, runtime.userId);
      runtime = await startRuntime(device, session);
      if (isMounted) setState({status: 'running', runtime});
    }

    runInOrder(async () => {
      await session.restore().catch(error => {
        // A locked keychain recovers, but a lost Keystore key does not, so a retry continues to the sign-in.
        if (restartCount === 0) throw error;
        logError('Reading the tokens from the keychain failed', error);
      });
      session.subscribe(() => runInOrder(replaceRuntime));
      await replaceRuntime();
    });
    return () => {
      isMounted = false;
      runInOrder(() => runtime?.stop());
    };
  }, [device, apiUrl, restartCount]);

  const restart = useCallback(() => setRestartCount(count => count + 1), []);
  return {...state, restart};
}
