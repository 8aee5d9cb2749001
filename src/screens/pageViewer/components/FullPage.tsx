import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../device/DeviceContext';
import {PDF_MIME_TYPE, type PageSource} from '../../../features/invoicePages/pageSources';
import {usePageUri} from '../../../features/invoicePages/usePageUri';
import {ZoomableView} from './ZoomableView';

export function PageNotice({message, onRetry}: {message: string; onRetry?(): void}): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-4 p-8">
      <Icon name="image-outline" size={44} tone="on-fill-muted" />
      <Text role="alert" tone="on-fill" className="text-center">
        {message}
      </Text>
      {onRetry && <Button label="Retry" icon="refresh" onPress={onRetry} />}
    </View>
  );
}

export function PageSpinner(): ReactElement {
  return (
    <View className="flex-1 justify-center">
      <Spinner tone="on-fill" size="large" />
    </View>
  );
}

export function FullPage({source, onSwipe}: {source: PageSource; onSwipe(step: number): void}): ReactElement {
  const {PdfView} = useDevice();
  const {uri, hasFailed, retry} = usePageUri(source);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const handleError = (): void => setIsUndecodable(true);

  if (hasFailed)
    return (
      <PageNotice
        message="This page isn’t on your phone yet. Check your connection and try again."
        onRetry={retry}
      />
    );
  if (isUndecodable) return <PageNotice message="This file can’t be shown on your phone." />;
  if (uri === null) return <PageSpinner />;
  // The PDF view scrolls and zooms by itself.
  if (source.mimeType === PDF_MIME_TYPE) return <PdfView uri={uri} style={{flex: 1}} onError={handleError} />;
  return (
    <ZoomableView onSwipe={onSwipe}>
      {/* Android would otherwise decode the image at the screen's size, and blur it on zooming in. */}
      <Image
        accessible
        role="img"
        aria-label="Invoice page"
        source={{uri}}
        resizeMode="contain"
        resizeMethod="scale"
        style={StyleSheet.absoluteFill}
        onError={handleError}
      />
    </ZoomableView>
  );
}
