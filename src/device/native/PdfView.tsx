import type {ReactElement} from 'react';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../Device';

const FIT_WIDTH = 0;

export function PdfView({uri, style, onError}: PdfViewProps): ReactElement {
  return <Pdf source={{uri}} style={style} fitPolicy={FIT_WIDTH} trustAllCerts={false} onError={onError} />;
}
