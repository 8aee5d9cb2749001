import {useState} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {useDevice} from '../../device/DeviceContext';
import {useToday} from '../../hooks/useToday';
import {getErrorMessage} from '../../services/errorMessages';
import type {ScopedArgs} from '../../services/operations';
import {useFileDownload} from '../../services/useFileDownload';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../sync/selectors';
import {logError} from '../../utils/logError';
import {useBusiness} from '../auth/useBusiness';

const FILE_TITLES = {exportReport: 'spend report', exportInvoiceLines: 'invoice lines'};
/** In code points, of up to 4 bytes each. File systems allow a name of 255 bytes. */
const MAX_BUSINESS_NAME_LENGTH = 40;

type ExportOperation = keyof typeof FILE_TITLES;
type ExportFilters = Omit<ScopedArgs<'exportReport'>, 'locale'>;

interface CsvExport {
  /** Reports a failure in a toast. `business` defaults to the active one. */
  exportCsv(
    operation: ExportOperation,
    filters?: ExportFilters,
    business?: {id: string; name: string},
  ): Promise<void>;
  isExporting: boolean;
}

/** Downloads straight to a file, which keeps the byte order mark and bounds memory, and opens the share sheet. */
export function useCsvExport(): CsvExport {
  const device = useDevice();
  const activeBusiness = useBusiness();
  const today = useToday();
  const isConnected = useAppSelector(selectIsConnected);
  const downloadFile = useFileDownload();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function shareFile(uri: string, name: string): Promise<void> {
    try {
      await device.shareSheet.shareFile({uri, name, mimeType: 'text/csv'});
    } catch (error) {
      logError('shareSheet.shareFile failed', error);
      showToast({tone: 'danger', message: 'The file couldn’t be shared. Try again.'});
    }
  }

  const exportCsv: CsvExport['exportCsv'] = async (operation, filters, business = activeBusiness) => {
    if (!isConnected) return showToast({tone: 'danger', message: 'Connect to the internet to export.'});
    const businessName = [...business.name].slice(0, MAX_BUSINESS_NAME_LENGTH).join('');
    const fileName = `${businessName} ${FILE_TITLES[operation]} ${today}.csv`;
    const locale = device.getLocaleSettings().languageTag;
    setIsExporting(true);
    const result = await downloadFile(operation, {...filters, locale}, fileName, business.id);
    setIsExporting(false);
    if (result.error) return showToast({tone: 'danger', message: getErrorMessage(result.error)});
    return shareFile(result.data, fileName);
  };

  return {exportCsv, isExporting};
}
