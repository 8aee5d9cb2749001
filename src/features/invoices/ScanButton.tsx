import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FloatingActionButton} from '../../components/FloatingActionButton';

export function ScanButton(): ReactElement {
  const navigation = useNavigation();
  return <FloatingActionButton icon="scan" label="Scan" onPress={() => navigation.navigate('Scan')} />;
}
