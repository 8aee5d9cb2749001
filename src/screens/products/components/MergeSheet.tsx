import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SelectField} from '../../../components/form/SelectField';
import {Icon, type IconName} from '../../../components/Icon';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {useToast} from '../../../components/overlay/ToastContext';
import {Text} from '../../../components/Text';
import {areUnitsConvertible} from '../../../domain';
import {useBusiness} from '../../../features/auth/useBusiness';
import {useProducts} from '../../../features/catalog/useCatalog';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Product} from '../../../services/generatedApi';
import {useApiRequest} from '../../../services/useApiRequest';
import {useAppSelector} from '../../../store/hooks';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {selectIsConnected} from '../../../sync/selectors';
import {joinDetails} from '../../../utils/text';

interface MergeSheetProps {
  visible: boolean;
  product: Overlaid<Product>;
  onClose(): void;
}

function Consequence({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone="muted" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

/** A queued edit of a merged product would be applied to the remaining one, so both must be synced. */
function getBlockingMessage(
  isConnected: boolean,
  products: (Overlaid<Product> | undefined)[],
): string | undefined {
  if (!isConnected) return 'Merging needs a connection.';
  const unsyncedProduct = products.find(product => product?.syncState !== undefined);
  return unsyncedProduct && `You can merge once your changes to ${unsyncedProduct.name} have synced.`;
}

export function MergeSheet({product, visible, onClose}: MergeSheetProps): ReactElement {
  const navigation = useNavigation();
  const businessId = useBusiness().id;
  const sendOperation = useApiRequest();
  const showToast = useToast();
  const isConnected = useAppSelector(selectIsConnected);
  const products = useProducts({isCacheOnly: !visible}).items;
  const [targetId, setTargetId] = useState<string | null>(null);
  const [isMerging, setIsMerging] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const options = useMemo(
    () =>
      products
        .filter(({id, baseUnit}) => id !== product.id && areUnitsConvertible(baseUnit, product.baseUnit))
        .map(({id, name, baseUnit, lastPrice}) => ({
          value: id,
          label: name,
          description: joinDetails([`Per ${baseUnit}`, lastPrice?.supplierName]),
        })),
    [products, product.id, product.baseUnit],
  );
  const target = products.find(({id}) => id === targetId);
  const targetName = target?.name ?? 'the product you keep';
  const blockingMessage = getBlockingMessage(isConnected, [product, target]);

  async function mergeProduct(): Promise<void> {
    if (!target) return setErrorMessage('Choose the product to keep.');
    setIsMerging(true);
    const {error} = await sendOperation('mergeProduct', {
      businessId,
      id: product.id,
      body: {targetId: target.id},
    });
    setIsMerging(false);
    if (error) {
      const isTargetRefused = error.errors?.some(({path}) => path === 'targetId');
      return setErrorMessage(
        isTargetRefused
          ? `${target.name} has changed or been deleted. Choose another product.`
          : getErrorMessage(error),
      );
    }
    setTargetId(null);
    onClose();
    showToast({message: `Merged into ${target.name}`});
    navigation.setParams({productId: target.id});
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Merge products"
      subtitle={product.name}
      footer={
        <Button
          variant="danger"
          icon="git-merge-outline"
          label="Merge"
          disabled={blockingMessage !== undefined}
          isLoading={isMerging}
          onPress={mergeProduct}
        />
      }>
      {blockingMessage && <Banner message={blockingMessage} />}
      <SelectField<string | null>
        label="Product to keep"
        options={options}
        value={targetId}
        onChange={id => {
          setTargetId(id);
          setErrorMessage(undefined);
        }}
        searchPlaceholder="Search products"
        error={errorMessage}
        hint={`Only products whose unit converts to ${product.baseUnit} are listed. For another, change its base unit first.`}
      />
      <View className="gap-3 rounded-row bg-surface-raised p-4">
        <Consequence
          icon="swap-horizontal"
          text={`The prices, invoice lines, orders and names of ${product.name} move to ${targetName}.`}
        />
        <Consequence icon="pulse-outline" text="Price alerts are worked out again from the joined history." />
        <Consequence
          icon="warning-outline"
          text={`${product.name} leaves your list. This can’t be undone.`}
        />
      </View>
    </BottomSheet>
  );
}
