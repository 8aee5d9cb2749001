import {useEffect, useEffectEvent, useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useFileDownload} from '../../services/useFileDownload';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../sync/selectors';
import type {PageSource} from './pageSources';

interface PageUri {
  /** After a change of source, the previous URI stays until the next has loaded. */
  uri: string | null;
  hasFailed: boolean;
  retry(): void;
}

/** Resolves a page to a local URI. A download is kept, so a page that was seen once also shows offline. */
export function usePageUri(source: PageSource): PageUri {
  const {fileStore} = useDevice();
  const downloadFile = useFileDownload();
  const isConnected = useAppSelector(selectIsConnected);
  const [result, setResult] = useState<{key: string; uri: string | null}>();
  const [attemptCount, setAttemptCount] = useState(0);

  const resolveUri = useEffectEvent(async (): Promise<string | null> => {
    if (result?.key === source.key && result.uri !== null) return result.uri;
    if (source.origin === 'stored') return fileStore.getFileUri(source.file);
    const cachedUri = await fileStore.findDownloadedFile(source.key);
    if (cachedUri !== null || !isConnected) return cachedUri;
    return (await downloadFile(source.operation, source.args, source.key)).data ?? null;
  });

  const {key} = source;
  useEffect(() => {
    let isCurrent = true;
    const storeUri = (uri: string | null): void => {
      if (isCurrent) setResult({key, uri});
    };
    resolveUri().then(storeUri, () => storeUri(null));
    return () => {
      isCurrent = false;
    };
  }, [key, isConnected, attemptCount]);

  function retry(): void {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  return {uri: result?.uri ?? null, hasFailed: result?.uri === null, retry};
}
