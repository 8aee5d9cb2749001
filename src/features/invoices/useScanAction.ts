import {useNavigation} from '@react-navigation/native';
import type {ButtonProps} from '../../components/Button';

/** The button of an empty state that scanning an invoice would fill. */
export function useScanAction(): ButtonProps {
  const navigation = useNavigation();
  return {label: 'Scan an invoice', icon: 'camera', onPress: () => navigation.navigate('Scan')};
}
