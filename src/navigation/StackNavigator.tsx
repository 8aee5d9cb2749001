import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {InvitationsScreen} from '../screens/auth/InvitationsScreen';
import {InvoiceDetailScreen} from '../screens/invoiceDetail/InvoiceDetailScreen';
import {OrderBuilderScreen} from '../screens/orders/OrderBuilderScreen';
import {OrderDetailScreen} from '../screens/orders/OrderDetailScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {PageViewerScreen} from '../screens/pageViewer/PageViewerScreen';
import {CategorizeProductsScreen} from '../screens/products/CategorizeProductsScreen';
import {ProductDetailScreen} from '../screens/products/ProductDetailScreen';
import {ProductFormScreen} from '../screens/products/ProductFormScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {BusinessSettingsScreen} from '../screens/settings/BusinessSettingsScreen';
import {CategoriesScreen} from '../screens/settings/CategoriesScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {DeleteBusinessScreen} from '../screens/settings/DeleteBusinessScreen';
import {MembersScreen} from '../screens/settings/MembersScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SupplierDetailScreen} from '../screens/suppliers/SupplierDetailScreen';
import {SupplierFormScreen} from '../screens/suppliers/SupplierFormScreen';
import {SupplierProductsScreen} from '../screens/suppliers/SupplierProductsScreen';
import {SuppliersScreen} from '../screens/suppliers/SuppliersScreen';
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
      <Stack.Screen name="Suppliers" component={SuppliersScreen} />
      <Stack.Screen name="SupplierDetail" component={SupplierDetailScreen} />
      <Stack.Screen name="SupplierForm" component={SupplierFormScreen} />
      <Stack.Screen name="SupplierProducts" component={SupplierProductsScreen} />
      <Stack.Screen name="Products" component={ProductsScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="CategorizeProducts" component={CategorizeProductsScreen} />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="OrderBuilder" component={OrderBuilderScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="DeleteBusiness" component={DeleteBusinessScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="WriteQueue" component={WriteQueueScreen} />
    </Stack.Navigator>
  );
}
