import {useCallback} from 'react';
import {useDevice} from '../device/DeviceContext';
import {useBusiness} from '../features/auth/useBusiness';
import {useRuntime} from '../runtime/RuntimeContext';
import {logError} from '../utils/logError';
import {createClientError} from './apiError';
import type {ApiResult} from './httpClient';
import {buildRequest, type QueryOperation, type ScopedArgs} from './operations';

export type DownloadFile = <Name extends QueryOperation>(
  operation: Name,
  args: ScopedArgs<Name>,
  fileName: string,
  /** Defaults to the active business. */
  businessId?: string,
) => Promise<ApiResult<string>>;

/** Downloads a GET operation's body, such as a page image or a CSV export. `data` is the local URI. */
export function useFileDownload(): DownloadFile {
  const {session, userId} = useRuntime();
  const {fileStore} = useDevice();
  const activeBusinessId = useBusiness().id;

  return useCallback(
    async (operation, args, fileName, businessId = activeBusinessId) => {
      const {url, params} = buildRequest(operation, args);
      try {
        const accessToken = await session.getAccessToken(userId);
        const headers = {Authorization: `Bearer ${accessToken}`, 'X-Business-Id': businessId};
        return {
          data: await fileStore.downloadFile({
            url: session.publicClient.getUri({url, params}),
            headers,
            fileName,
          }),
        };
      } catch (error) {
        logError(`Downloading ${url} failed`, error);
        return {error: createClientError('download_failed')};
      }
    },
    [session, userId, fileStore, activeBusinessId],
  );
}
