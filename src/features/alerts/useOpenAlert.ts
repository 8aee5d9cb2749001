import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {PriceAlert} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';

type OpenAlert = (alert: Pick<PriceAlert, 'id' | 'productId' | 'productName' | 'read'>) => void;

/** The returned function marks the alert read and opens its product. */
export function useOpenAlert(): OpenAlert {
  const navigation = useNavigation();
  const submitWrite = useWrite();
  return useCallback(
    ({id, productId, productName, read}) => {
      if (!read) submitWrite('updateAlert', {id, body: {read: true}}, {label: productName, timeoutMs: 0});
      navigation.navigate('ProductDetail', {productId, alertId: id});
    },
    [navigation, submitWrite],
  );
}
