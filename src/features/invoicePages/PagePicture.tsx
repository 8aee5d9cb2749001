import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {PDF_MIME_TYPE, type PageSource} from './pageSources';
import {usePageUri} from './usePageUri';

interface PagePictureProps {
  source: PageSource;
  resizeMode?: 'cover' | 'contain';
}

function PdfPlaceholder(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-0.5">
      <Icon name="document-text-outline" size={26} tone="on-fill" />
      <Text variant="label" tone="on-fill" allowFontScaling={false}>
        PDF
      </Text>
    </View>
  );
}

function PageImage({source, resizeMode = 'cover'}: PagePictureProps): ReactElement {
  const {uri, hasFailed} = usePageUri(source);
  if (uri !== null) return <Image source={{uri}} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
  return (
    <View className="flex-1 items-center justify-center">
      {hasFailed ? (
        <Icon name="cloud-offline-outline" size={22} tone="on-fill" />
      ) : (
        <Spinner tone="on-fill" />
      )}
    </View>
  );
}

/** Fills its parent, whose background must be dark. */
export function PagePicture(props: PagePictureProps): ReactElement {
  return props.source.mimeType === PDF_MIME_TYPE ? <PdfPlaceholder /> : <PageImage {...props} />;
}
