import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Invoices: {status?: 'processing' | 'review' | 'confirmed' | 'failed'; supplierId?: string} | undefined;
  Alerts: undefined;
  Reports: undefined;
};

/** `writeId` names a rejected write that the screen loads and corrects. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: {source?: 'camera' | 'files'; writeId?: string} | undefined;
  /** Without `invoiceId`, an invoice is entered by hand. */
  ReviewInvoice: {invoiceId?: string; writeId?: string} | undefined;
  InvoiceDetail: {invoiceId: string; isJustConfirmed?: boolean};
  PageViewer: {invoiceId: string; pageNumber?: number};
  Suppliers: undefined;
  SupplierDetail: {supplierId: string};
  SupplierForm: {supplierId?: string; writeId?: string; focusField?: 'phone' | 'email'} | undefined;
  SupplierProducts: {supplierId: string};
  Products: undefined;
  ProductDetail: {productId: string; alertId?: string};
  ProductForm: {productId?: string; writeId?: string} | undefined;
  CategorizeProducts: undefined;
  Orders: undefined;
  OrderDetail: {orderId: string};
  /** `orderId` edits a draft; `sourceOrderId` starts a new draft with that order's lines. */
  OrderBuilder:
    | {orderId?: string; sourceOrderId?: string; supplierId?: string; productId?: string; writeId?: string}
    | undefined;
  WriteQueue: undefined;
  Settings: undefined;
  BusinessSettings: {writeId?: string} | undefined;
  Categories: undefined;
  Members: undefined;
  DeleteBusiness: undefined;
  DeleteAccount: undefined;
  CreateBusiness: undefined;
  Invitations: undefined;
};

export type DrawerParamList = {Stack: NavigatorScreenParams<StackParamList> | undefined};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
