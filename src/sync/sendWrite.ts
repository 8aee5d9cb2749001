import type {FileStore, StoredFile} from '../device/Device';
import {createClientError} from '../services/apiError';
import type {ApiResult, SendRequest} from '../services/httpClient';
import {buildRequest, isOperation} from '../services/operations';
import {logError} from '../utils/logError';
import type {StoredWrite} from './writeTypes';

export type SendWrite = (write: StoredWrite) => Promise<ApiResult>;

async function buildUploadForm(fileStore: FileStore, id: string, pages: StoredFile[]): Promise<FormData> {
  const formData = new FormData();
  formData.append('id', id);
  for (const page of pages) await fileStore.appendToFormData(formData, 'pages', page);
  return formData;
}

/** Deleting a record that is gone, or marking a withdrawn alert, leaves nothing for the user to fix. */
function ignoreMissingRecord(operation: string, result: ApiResult): ApiResult {
  const isSatisfied = operation.startsWith('delete') || operation === 'updateAlert';
  return isSatisfied && result.error?.code === 'not_found' ? {data: null} : result;
}

export function createWriteSender(sendRequest: SendRequest, fileStore: FileStore): SendWrite {
  return async ({operation, args, businessId, idempotencyKey}) => {
    const headers = {businessId, idempotencyKey};
    if (isOperation(operation)) {
      return ignoreMissingRecord(
        operation,
        await sendRequest({...buildRequest(operation, {...args, businessId}), headers}),
      );
    }
    if (args.pages === undefined || args.body?.id === undefined)
      return {error: createClientError('unsupported_operation')};

    let body: FormData;
    try {
      body = await buildUploadForm(fileStore, args.body.id, args.pages);
    } catch (error) {
      logError(`Reading the pages of invoice ${args.body.id} failed`, error);
      return {error: createClientError('page_file_missing')};
    }
    return sendRequest({url: '/invoices', method: 'POST', body, headers});
  };
}
