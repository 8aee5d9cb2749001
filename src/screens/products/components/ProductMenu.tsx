import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ActionMenuSheet} from '../../../components/overlay/ActionMenuSheet';
import {useRecordActions} from '../../../features/catalog/useRecordActions';
import type {Product} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {AliasesSheet} from './AliasesSheet';
import {MergeSheet} from './MergeSheet';

interface ProductMenuProps {
  visible: boolean;
  product: Overlaid<Product>;
  isDeletable: boolean;
  onClose(): void;
}

/** The product's menu, and the sheets that it opens. */
export function ProductMenu({product, isDeletable, ...sheetProps}: ProductMenuProps): ReactElement {
  const navigation = useNavigation();
  const {getArchiveAction, getDeleteAction} = useRecordActions('product');
  const [openSheet, setOpenSheet] = useState<'aliases' | 'merge' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionMenuSheet
        {...sheetProps}
        title={product.name}
        actions={[
          {
            label: 'Names on invoices',
            icon: 'text-outline',
            description: 'How scans recognise this product',
            onPress: () => setOpenSheet('aliases'),
          },
          {
            label: 'Merge',
            icon: 'git-merge-outline',
            description: 'Joins it with a duplicate',
            onPress: () => setOpenSheet('merge'),
          },
          getArchiveAction(product),
          ...(isDeletable ? [getDeleteAction(product, navigation.goBack)] : []),
        ]}
      />
      <AliasesSheet visible={openSheet === 'aliases'} product={product} onClose={closeSheet} />
      <MergeSheet visible={openSheet === 'merge'} product={product} onClose={closeSheet} />
    </>
  );
}
