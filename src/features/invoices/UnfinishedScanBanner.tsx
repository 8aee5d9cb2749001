import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsScreenFocused} from '../../hooks/useIsScreenFocused';
import {useDrafts} from '../drafts/useDrafts';
import {NEW_SCAN_DRAFT_KEY, SCAN_DRAFT_TYPE} from '../invoicePages/scanDraft';

/** Leads to the pages that were kept when the app stopped during a scan. */
export function UnfinishedScanBanner(): ReactElement | null {
  const navigation = useNavigation();
  const {formatCount} = useFormatters();
  const files = useDrafts(SCAN_DRAFT_TYPE).find(({id}) => id === NEW_SCAN_DRAFT_KEY)?.value;
  // The draft also exists while Scan covers this screen.
  const isFocused = useIsScreenFocused();
  if (files === undefined || !isFocused) return null;
  return (
    <Banner
      icon="camera-outline"
      message="Finish your scan"
      detail={`${formatCount(files.length, 'page')} not sent yet`}
      onPress={() => navigation.navigate('Scan')}
    />
  );
}
