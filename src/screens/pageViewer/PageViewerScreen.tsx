import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullScreenHeader} from '../../components/FullScreenHeader';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useInvoiceWrites} from '../../features/invoiceDrafts/useInvoiceWrites';
import {getPageSources} from '../../features/invoicePages/pageSources';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/errorMessages';
import {useInvoice} from '../../sync/overlays/useOverlay';
import {FullPage, PageNotice, PageSpinner} from './components/FullPage';

export function PageViewerScreen({navigation, route}: ScreenProps<'PageViewer'>): ReactElement {
  const {invoiceId} = route.params;
  const insets = useSafeAreaInsets();
  const query = useInvoice(invoiceId);
  const {upload} = useInvoiceWrites(invoiceId);
  const sources = query.data ? getPageSources(query.data, upload?.args.pages) : [];
  const [pageNumber, setPageNumber] = useState(route.params.pageNumber ?? 1);
  const source = sources[pageNumber - 1];

  function turnPage(step: number): void {
    if (sources[pageNumber - 1 + step]) setPageNumber(pageNumber + step);
  }

  function renderPage(): ReactElement {
    if (source) return <FullPage key={source.key} source={source} onSwipe={turnPage} />;
    if (query.error) return <PageNotice message={getErrorMessage(query.error)} onRetry={query.refresh} />;
    return query.isLoading ? <PageSpinner /> : <PageNotice message="This invoice has no pages." />;
  }

  return (
    <View className="flex-1 bg-camera" style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <FullScreenHeader
        title={sources.length > 1 ? `Page ${pageNumber} of ${sources.length}` : 'Invoice page'}
        onClose={navigation.goBack}
      />
      {renderPage()}
      <View className="min-h-14 flex-row items-center justify-center gap-2 px-3">
        {sources.length > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous page"
            tone="on-fill"
            size={26}
            disabled={pageNumber === 1}
            onPress={() => turnPage(-1)}
          />
        )}
        <Text variant="detail" tone="on-fill-muted" className="flex-1 text-center">
          {source ? 'Pinch or double-tap to zoom' : ''}
        </Text>
        {sources.length > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next page"
            tone="on-fill"
            size={26}
            disabled={pageNumber === sources.length}
            onPress={() => turnPage(1)}
          />
        )}
      </View>
    </View>
  );
}
