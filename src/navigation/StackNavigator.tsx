import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {InvitationsScreen} from '../screens/auth/InvitationsScreen';
import {InvoiceDetailScreen} from '../screens/invoiceDetail/InvoiceDetailScreen';
import {PageViewerScreen} from '../screens/pageViewer/PageViewerScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {WriteQueueScreen} from '../screens/writeQueue/WriteQueueScreen';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Scan" component={ScanScreen} options={{animation: 'fade'}} />
      <Stack.Screen name="ReviewInvoice" component={ReviewScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen
        name="PageViewer"
        component={PageViewerScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="WriteQueue" component={WriteQueueScreen} />
    </Stack.Navigator>
  );
}
