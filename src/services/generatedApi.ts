import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({url: `/auth/code`, method: 'POST', body: queryArg.body}),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({url: `/auth/verify`, method: 'POST', body: queryArg.body}),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: queryArg => ({url: `/auth/refresh`, method: 'POST', body: queryArg.body}),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: queryArg => ({url: `/auth/sign-out`, method: 'POST', body: queryArg.body}),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/me`}),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    listBusinesses: build.query<ListBusinessesApiResponse, ListBusinessesApiArg>({
      query: () => ({url: `/businesses`}),
    }),
    createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
      query: queryArg => ({url: `/businesses`, method: 'POST', body: queryArg.body}),
    }),
    getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
      query: queryArg => ({url: `/businesses/${queryArg.businessId}`}),
    }),
    updateBusiness: build.mutation<UpdateBusinessApiResponse, UpdateBusinessApiArg>({
      query: queryArg => ({url: `/businesses/${queryArg.businessId}`, method: 'PATCH', body: queryArg.body}),
    }),
    deleteBusiness: build.mutation<DeleteBusinessApiResponse, DeleteBusinessApiArg>({
      query: queryArg => ({url: `/businesses/${queryArg.businessId}`, method: 'DELETE'}),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({
        url: `/members`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
      query: queryArg => ({
        url: `/members`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/members/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
      query: queryArg => ({url: `/invitations/${queryArg.id}/accept`, method: 'POST'}),
    }),
    declineInvitation: build.mutation<DeclineInvitationApiResponse, DeclineInvitationApiArg>({
      query: queryArg => ({url: `/invitations/${queryArg.id}`, method: 'DELETE'}),
    }),
    listCategories: build.query<ListCategoriesApiResponse, ListCategoriesApiArg>({
      query: queryArg => ({
        url: `/categories`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    createCategory: build.mutation<CreateCategoryApiResponse, CreateCategoryApiArg>({
      query: queryArg => ({
        url: `/categories`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    createCategories: build.mutation<CreateCategoriesApiResponse, CreateCategoriesApiArg>({
      query: queryArg => ({
        url: `/categories/batch`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getCategory: build.query<GetCategoryApiResponse, GetCategoryApiArg>({
      query: queryArg => ({
        url: `/categories/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateCategory: build.mutation<UpdateCategoryApiResponse, UpdateCategoryApiArg>({
      query: queryArg => ({
        url: `/categories/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteCategory: build.mutation<DeleteCategoryApiResponse, DeleteCategoryApiArg>({
      query: queryArg => ({
        url: `/categories/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    listSuppliers: build.query<ListSuppliersApiResponse, ListSuppliersApiArg>({
      query: queryArg => ({
        url: `/suppliers`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          archived: queryArg.archived,
        },
      }),
    }),
    createSupplier: build.mutation<CreateSupplierApiResponse, CreateSupplierApiArg>({
      query: queryArg => ({
        url: `/suppliers`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getSupplier: build.query<GetSupplierApiResponse, GetSupplierApiArg>({
      query: queryArg => ({
        url: `/suppliers/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateSupplier: build.mutation<UpdateSupplierApiResponse, UpdateSupplierApiArg>({
      query: queryArg => ({
        url: `/suppliers/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteSupplier: build.mutation<DeleteSupplierApiResponse, DeleteSupplierApiArg>({
      query: queryArg => ({
        url: `/suppliers/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: queryArg => ({
        url: `/products`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          archived: queryArg.archived,
          categoryId: queryArg.categoryId,
          supplierId: queryArg.supplierId,
        },
      }),
    }),
    createProduct: build.mutation<CreateProductApiResponse, CreateProductApiArg>({
      query: queryArg => ({
        url: `/products`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    assignCategory: build.mutation<AssignCategoryApiResponse, AssignCategoryApiArg>({
      query: queryArg => ({
        url: `/products/assign-category`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteProduct: build.mutation<DeleteProductApiResponse, DeleteProductApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    mergeProduct: build.mutation<MergeProductApiResponse, MergeProductApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}/merge`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    listProductPrices: build.query<ListProductPricesApiResponse, ListProductPricesApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}/prices`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listProductAliases: build.query<ListProductAliasesApiResponse, ListProductAliasesApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}/aliases`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    createProductAlias: build.mutation<CreateProductAliasApiResponse, CreateProductAliasApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}/aliases`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteProductAlias: build.mutation<DeleteProductAliasApiResponse, DeleteProductAliasApiArg>({
      query: queryArg => ({
        url: `/products/${queryArg.id}/aliases/${queryArg.aliasId}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: queryArg => ({
        url: `/alerts`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          unread: queryArg.unread,
          createdAfter: queryArg.createdAfter,
          sort: queryArg.sort,
        },
      }),
    }),
    markAllAlertsRead: build.mutation<MarkAllAlertsReadApiResponse, MarkAllAlertsReadApiArg>({
      query: queryArg => ({
        url: `/alerts/mark-all-read`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getAlert: build.query<GetAlertApiResponse, GetAlertApiArg>({
      query: queryArg => ({
        url: `/alerts/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateAlert: build.mutation<UpdateAlertApiResponse, UpdateAlertApiArg>({
      query: queryArg => ({
        url: `/alerts/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: queryArg => ({
        url: `/home`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          supplierId: queryArg.supplierId,
          categoryId: queryArg.categoryId,
          currency: queryArg.currency,
          group: queryArg.group,
        },
      }),
    }),
    exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
      query: queryArg => ({
        url: `/reports/export`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          supplierId: queryArg.supplierId,
          categoryId: queryArg.categoryId,
          currency: queryArg.currency,
          group: queryArg.group,
          locale: queryArg.locale,
        },
      }),
    }),
    exportInvoiceLines: build.query<ExportInvoiceLinesApiResponse, ExportInvoiceLinesApiArg>({
      query: queryArg => ({
        url: `/reports/invoice-lines`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          supplierId: queryArg.supplierId,
          categoryId: queryArg.categoryId,
          currency: queryArg.currency,
          locale: queryArg.locale,
        },
      }),
    }),
    listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
      query: queryArg => ({
        url: `/invoices`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          supplierId: queryArg.supplierId,
          orderId: queryArg.orderId,
          from: queryArg['from'],
          to: queryArg.to,
          status: queryArg.status,
        },
      }),
    }),
    createInvoice: build.mutation<CreateInvoiceApiResponse, CreateInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    previewInvoice: build.mutation<PreviewInvoiceApiResponse, PreviewInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/preview`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateInvoice: build.mutation<UpdateInvoiceApiResponse, UpdateInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteInvoice: build.mutation<DeleteInvoiceApiResponse, DeleteInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    confirmInvoice: build.mutation<ConfirmInvoiceApiResponse, ConfirmInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}/confirm`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    retryExtraction: build.mutation<RetryExtractionApiResponse, RetryExtractionApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}/retry`,
        method: 'POST',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getInvoiceFile: build.query<GetInvoiceFileApiResponse, GetInvoiceFileApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}/image/${queryArg.n}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getInvoicePageImage: build.query<GetInvoicePageImageApiResponse, GetInvoicePageImageApiArg>({
      query: queryArg => ({
        url: `/invoices/${queryArg.id}/pages/${queryArg.n}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        headers: {
          businessId: queryArg.businessId,
        },
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          status: queryArg.status,
          supplierId: queryArg.supplierId,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: queryArg => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    deleteOrder: build.mutation<DeleteOrderApiResponse, DeleteOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}`,
        method: 'DELETE',
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    sendOrderEmail: build.mutation<SendOrderEmailApiResponse, SendOrderEmailApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/send-email`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    getOrderGuide: build.query<GetOrderGuideApiResponse, GetOrderGuideApiArg>({
      query: queryArg => ({
        url: `/suppliers/${queryArg.id}/order-guide`,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
    sendPriceInquiry: build.mutation<SendPriceInquiryApiResponse, SendPriceInquiryApiArg>({
      query: queryArg => ({
        url: `/suppliers/${queryArg.id}/price-inquiries`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          businessId: queryArg.businessId,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: string;
};
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  body: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Success */ TokenPair;
export type VerifyCodeApiArg = {
  body: CodeVerification;
};
export type RefreshTokensApiResponse = /** status 200 Success */ TokenPair;
export type RefreshTokensApiArg = {
  body: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  body: RefreshRequest;
};
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListBusinessesApiResponse = /** status 200 Success */ BusinessPage;
export type ListBusinessesApiArg = void;
export type CreateBusinessApiResponse = /** status 201 Success */ Business;
export type CreateBusinessApiArg = {
  body: BusinessCreation;
};
export type GetBusinessApiResponse = /** status 200 Success */ Business;
export type GetBusinessApiArg = {
  businessId: string;
};
export type UpdateBusinessApiResponse = /** status 200 Success */ Business;
export type UpdateBusinessApiArg = {
  businessId: string;
  body: BusinessUpdate;
};
export type DeleteBusinessApiResponse = unknown;
export type DeleteBusinessApiArg = {
  businessId: string;
};
export type ListMembersApiResponse = /** status 200 Success */ MembershipPage;
export type ListMembersApiArg = {
  businessId: string;
};
export type InviteMemberApiResponse = /** status 201 Success */ Membership;
export type InviteMemberApiArg = {
  businessId: string;
  body: InvitationRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
  businessId: string;
};
export type AcceptInvitationApiResponse = /** status 200 Success */ Membership;
export type AcceptInvitationApiArg = {
  id: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  id: string;
};
export type ListCategoriesApiResponse = /** status 200 Success */ CategoryPage;
export type ListCategoriesApiArg = {
  businessId: string;
};
export type CreateCategoryApiResponse = /** status 201 Success */ Category;
export type CreateCategoryApiArg = {
  businessId: string;
  body: CategoryCreation;
};
export type CreateCategoriesApiResponse = /** status 201 Success */ CategoryPage;
export type CreateCategoriesApiArg = {
  businessId: string;
  body: CategoryBatch;
};
export type GetCategoryApiResponse = /** status 200 Success */ Category;
export type GetCategoryApiArg = {
  id: string;
  businessId: string;
};
export type UpdateCategoryApiResponse = /** status 200 Success */ Category;
export type UpdateCategoryApiArg = {
  id: string;
  businessId: string;
  body: CategoryUpdate;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  id: string;
  businessId: string;
};
export type ListSuppliersApiResponse = /** status 200 Success */ SupplierPage;
export type ListSuppliersApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  /** true lists only archived records; the default lists the others. */
  archived?: 'true' | 'false';
  businessId: string;
};
export type CreateSupplierApiResponse = /** status 201 Success */ Supplier;
export type CreateSupplierApiArg = {
  businessId: string;
  body: SupplierCreation;
};
export type GetSupplierApiResponse = /** status 200 Success */ SupplierDetail;
export type GetSupplierApiArg = {
  id: string;
  businessId: string;
};
export type UpdateSupplierApiResponse = /** status 200 Success */ Supplier;
export type UpdateSupplierApiArg = {
  id: string;
  businessId: string;
  body: SupplierUpdate;
};
export type DeleteSupplierApiResponse = unknown;
export type DeleteSupplierApiArg = {
  id: string;
  businessId: string;
};
export type ListProductsApiResponse = /** status 200 Success */ ProductPage;
export type ListProductsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  /** true lists only archived records; the default lists the others. */
  archived?: 'true' | 'false';
  /** A category's id, or "uncategorized". */
  categoryId?: string | 'uncategorized';
  /** Lists the products with a price from this supplier; lastPrice is this supplier's. */
  supplierId?: string;
  businessId: string;
};
export type CreateProductApiResponse = /** status 201 Success */ Product;
export type CreateProductApiArg = {
  businessId: string;
  body: ProductCreation;
};
export type AssignCategoryApiResponse = unknown;
export type AssignCategoryApiArg = {
  businessId: string;
  body: CategoryAssignment;
};
export type GetProductApiResponse = /** status 200 Success */ ProductDetail;
export type GetProductApiArg = {
  id: string;
  businessId: string;
};
export type UpdateProductApiResponse = /** status 200 Success */ Product;
export type UpdateProductApiArg = {
  id: string;
  businessId: string;
  body: ProductUpdate;
};
export type DeleteProductApiResponse = unknown;
export type DeleteProductApiArg = {
  id: string;
  businessId: string;
};
export type MergeProductApiResponse = /** status 200 Success */ Product;
export type MergeProductApiArg = {
  id: string;
  businessId: string;
  body: ProductMerge;
};
export type ListProductPricesApiResponse = /** status 200 Success */ PriceEntryPage;
export type ListProductPricesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type ListProductAliasesApiResponse = /** status 200 Success */ ProductAliasPage;
export type ListProductAliasesApiArg = {
  id: string;
  businessId: string;
};
export type CreateProductAliasApiResponse = /** status 201 Success */ ProductAlias;
export type CreateProductAliasApiArg = {
  id: string;
  businessId: string;
  body: ProductAliasCreation;
};
export type DeleteProductAliasApiResponse = unknown;
export type DeleteProductAliasApiArg = {
  id: string;
  aliasId: string;
  businessId: string;
};
export type ListAlertsApiResponse = /** status 200 Success */ PriceAlertPage;
export type ListAlertsApiArg = {
  cursor?: string;
  limit?: number;
  /** true lists only unread alerts. */
  unread?: 'true' | 'false';
  /** Lists only alerts with a later createdAt. */
  createdAfter?: string;
  /** date (the default) is newest first. cost is by monthlyCost, over the alerts of the last 90 days. */
  sort?: 'date' | 'cost';
  businessId: string;
};
export type MarkAllAlertsReadApiResponse = unknown;
export type MarkAllAlertsReadApiArg = {
  businessId: string;
  body: MarkAllAlertsRead;
};
export type GetAlertApiResponse = /** status 200 Success */ PriceAlert;
export type GetAlertApiArg = {
  id: string;
  businessId: string;
};
export type UpdateAlertApiResponse = /** status 200 Success */ PriceAlert;
export type UpdateAlertApiArg = {
  id: string;
  businessId: string;
  body: PriceAlertUpdate;
};
export type GetHomeApiResponse = /** status 200 Success */ Home;
export type GetHomeApiArg = {
  businessId: string;
};
export type GetReportApiResponse = /** status 200 Success */ Report;
export type GetReportApiArg = {
  /** Inclusive. Without it, the period has no start. */
  from?: string;
  /** Inclusive. Without it, the period has no end. */
  to?: string;
  supplierId?: string;
  /** A category's id, or "uncategorized". */
  categoryId?: string | 'uncategorized';
  currency?: string;
  /** The default is month. */
  group?: 'supplier' | 'category' | 'month' | 'year';
  businessId: string;
};
export type ExportReportApiResponse = /** status 200 Success */ Blob;
export type ExportReportApiArg = {
  /** Inclusive. Without it, the period has no start. */
  from?: string;
  /** Inclusive. Without it, the period has no end. */
  to?: string;
  supplierId?: string;
  /** A category's id, or "uncategorized". */
  categoryId?: string | 'uncategorized';
  currency?: string;
  /** The default is month. */
  group?: 'supplier' | 'category' | 'month' | 'year';
  /** A BCP 47 tag. A locale with a decimal comma gives semicolons and decimal commas. */
  locale?: string;
  businessId: string;
};
export type ExportInvoiceLinesApiResponse = /** status 200 Success */ Blob;
export type ExportInvoiceLinesApiArg = {
  /** Inclusive. Without it, the period has no start. */
  from?: string;
  /** Inclusive. Without it, the period has no end. */
  to?: string;
  supplierId?: string;
  /** A category's id, or "uncategorized". */
  categoryId?: string | 'uncategorized';
  currency?: string;
  /** A BCP 47 tag. A locale with a decimal comma gives semicolons and decimal commas. */
  locale?: string;
  businessId: string;
};
export type ListInvoicesApiResponse = /** status 200 Success */ InvoicePage;
export type ListInvoicesApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  supplierId?: string;
  orderId?: string;
  from?: string;
  to?: string;
  status?: InvoiceStatus;
  businessId: string;
};
export type CreateInvoiceApiResponse = /** status 201 Success */ Invoice;
export type CreateInvoiceApiArg = {
  businessId: string;
  body: InvoiceCreation;
};
export type PreviewInvoiceApiResponse = /** status 200 Success */ InvoicePreview;
export type PreviewInvoiceApiArg = {
  businessId: string;
  body: InvoiceCreation;
};
export type GetInvoiceApiResponse = /** status 200 Success */ Invoice;
export type GetInvoiceApiArg = {
  id: string;
  businessId: string;
};
export type UpdateInvoiceApiResponse = /** status 200 Success */ Invoice;
export type UpdateInvoiceApiArg = {
  id: string;
  businessId: string;
  body: InvoiceUpdate;
};
export type DeleteInvoiceApiResponse = unknown;
export type DeleteInvoiceApiArg = {
  id: string;
  businessId: string;
};
export type ConfirmInvoiceApiResponse = /** status 200 Success */ Confirmation;
export type ConfirmInvoiceApiArg = {
  id: string;
  businessId: string;
  body: ConfirmationRequest;
};
export type RetryExtractionApiResponse = /** status 200 Success */ Invoice;
export type RetryExtractionApiArg = {
  id: string;
  businessId: string;
};
export type GetInvoiceFileApiResponse = /** status 200 Success */ Blob;
export type GetInvoiceFileApiArg = {
  id: string;
  n: number;
  businessId: string;
};
export type GetInvoicePageImageApiResponse = /** status 200 Success */ Blob;
export type GetInvoicePageImageApiArg = {
  id: string;
  n: number;
  businessId: string;
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  status?: OrderStatus;
  supplierId?: string;
  businessId: string;
};
export type CreateOrderApiResponse = /** status 201 Success */ PurchaseOrder;
export type CreateOrderApiArg = {
  businessId: string;
  body: OrderCreation;
};
export type GetOrderApiResponse = /** status 200 Success */ PurchaseOrder;
export type GetOrderApiArg = {
  id: string;
  businessId: string;
};
export type UpdateOrderApiResponse = /** status 200 Success */ PurchaseOrder;
export type UpdateOrderApiArg = {
  id: string;
  businessId: string;
  body: OrderUpdate;
};
export type DeleteOrderApiResponse = unknown;
export type DeleteOrderApiArg = {
  id: string;
  businessId: string;
};
export type SendOrderEmailApiResponse = /** status 200 Success */ PurchaseOrder;
export type SendOrderEmailApiArg = {
  id: string;
  businessId: string;
  body: OrderEmailRequest;
};
export type GetOrderGuideApiResponse = /** status 200 Success */ OrderGuide;
export type GetOrderGuideApiArg = {
  id: string;
  businessId: string;
};
export type SendPriceInquiryApiResponse = unknown;
export type SendPriceInquiryApiArg = {
  id: string;
  businessId: string;
  body: PriceInquiry;
};
export type ErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'invalid_code'
  | 'invalid_refresh_token'
  | 'owner_required'
  | 'not_found'
  | 'business_not_found'
  | 'id_conflict'
  | 'version_conflict'
  | 'already_member'
  | 'record_in_use'
  | 'invalid_status'
  | 'currency_locked'
  | 'owner_not_removable'
  | 'body_too_large'
  | 'file_too_large'
  | 'too_many_pixels'
  | 'unsupported_file_type'
  | 'validation_failed'
  | 'idempotency_key_reused'
  | 'too_many_pages'
  | 'unreadable_file'
  | 'encrypted_pdf'
  | 'supplier_has_no_email'
  | 'email_refused'
  | 'email_limit_reached'
  | 'email_outcome_unknown'
  | 'rate_limited'
  | 'internal_error'
  | 'mail_unavailable'
  | 'database_unavailable';
export type FieldError = {
  path: string;
  code: 'required' | 'invalid' | 'too_small' | 'too_large' | 'not_found' | 'duplicate' | 'future_date';
  message: string;
};
export type Problem = {
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  errors?: FieldError[];
};
export type CodeRequest = {
  email: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type User = {
  id: string;
  email: string;
};
export type Role = 'owner' | 'staff';
export type Business = {
  id: string;
  name: string;
  currency: string;
  /** True while the business has a confirmed invoice. */
  isCurrencyLocked: boolean;
  alertThresholdPct: string;
  timeZone: string;
  deliveryAddress: string | null;
  createdAt: string;
  role: Role;
};
export type Invitation = {
  id: string;
  businessName: string;
  ownerEmail: string;
  invitedAt: string;
};
export type Account = {
  user: User;
  businesses: Business[];
  invitations: Invitation[];
};
export type BusinessPage = {
  items: Business[];
  nextCursor: string | null;
};
export type BusinessCreation = {
  name: string;
  currency: string;
  alertThresholdPct?: string;
  timeZone?: string;
  deliveryAddress?: string | null;
  id?: string;
};
export type BusinessUpdate = {
  name?: string;
  currency?: string;
  alertThresholdPct?: string;
  timeZone?: string;
  deliveryAddress?: string | null;
};
export type Membership = {
  id: string;
  businessId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  role: Role;
  email: string;
  invitedAt: string;
};
export type MembershipPage = {
  items: Membership[];
  nextCursor: string | null;
};
export type InvitationRequest = {
  email: string;
};
export type Category = {
  id: string;
  businessId: string;
  name: string;
  productCount: number;
};
export type CategoryPage = {
  items: Category[];
  nextCursor: string | null;
};
export type CategoryCreation = {
  id?: string;
  name: string;
};
export type CategoryBatch = {
  categories: CategoryCreation[];
};
export type CategoryUpdate = {
  name: string;
};
export type Channel = 'whatsapp' | 'email';
export type Supplier = {
  id: string;
  businessId: string;
  name: string;
  contactName: string | null;
  phone: string | null;
  email: string | null;
  taxId: string | null;
  preferredChannel: Channel;
  categoryIds: string[];
  archived: boolean;
  /** The date of the latest confirmed invoice. */
  lastInvoiceDate: string | null;
};
export type SupplierPage = {
  items: Supplier[];
  nextCursor: string | null;
};
export type SupplierCreation = {
  name: string;
  contactName?: string | null;
  phone?: string | null;
  email?: string | null;
  taxId?: string | null;
  preferredChannel?: Channel;
  categoryIds?: string[];
  archived?: boolean;
  id?: string;
};
export type SupplierSpend = {
  currency: string;
  total: string;
  invoiceCount: number;
  /** Every YYYY-MM, oldest first. */
  months: {
    month: string;
    total: string;
  }[];
};
export type Unit = 'kg' | 'g' | 'lb' | 'oz' | 'l' | 'ml' | 'gal' | 'unit' | 'case';
export type Product = {
  id: string;
  businessId: string;
  name: string;
  categoryId: string | null;
  categoryName: string | null;
  baseUnit: Unit;
  aliases: string[];
  archived: boolean;
  lastPrice: {
    /** Equal for prices of one supplier, currency and tax basis. */
    seriesKey: string;
    supplierId: string;
    supplierName: string;
    currency: string;
    includesTax: boolean;
    invoiceId: string;
    invoiceNumber: string | null;
    date: string;
    /** Per the product's baseUnit. */
    normalizedPrice: string;
    /** Per unit, as billed. */
    unitPrice: string;
    unit: Unit;
    /** Against the previous price of the series, if there is one. */
    changePct: string | null;
    /** The latest prices of the series up to this one, oldest first. */
    recentPrices: string[];
  } | null;
};
export type InvoiceStatus = 'processing' | 'review' | 'confirmed' | 'failed';
export type InvoiceSummary = {
  id: string;
  status: InvoiceStatus;
  failureReason:
    | (
        | 'no_invoice_found'
        | 'unreadable_file'
        | 'encrypted_pdf'
        | 'too_many_pages'
        | 'too_many_lines'
        | 'timeout'
        | 'internal_error'
        | null
      )
    | null;
  supplierId: string | null;
  /** The name on the page while supplierId is null. */
  supplierName: string | null;
  number: string | null;
  date: string | null;
  currency: string;
  total: string | null;
  pageCount: number;
  alertCount: number;
  version: number;
  createdAt: string;
};
export type SupplierDetail = {
  id: string;
  businessId: string;
  name: string;
  contactName: string | null;
  phone: string | null;
  email: string | null;
  taxId: string | null;
  preferredChannel: Channel;
  categoryIds: string[];
  archived: boolean;
  /** The date of the latest confirmed invoice. */
  lastInvoiceDate: string | null;
  /** A supplier in use can be archived, not deleted. */
  isInUse: boolean;
  /** One for each currency with invoices, the business's first. */
  spend: SupplierSpend[];
  /** listProducts with this supplierId continues from nextCursor. */
  products: {
    items: Product[];
    nextCursor: string | null;
  };
  recentInvoices: InvoiceSummary[];
};
export type SupplierUpdate = {
  name?: string;
  contactName?: string | null;
  phone?: string | null;
  email?: string | null;
  taxId?: string | null;
  preferredChannel?: Channel;
  categoryIds?: string[];
  archived?: boolean;
};
export type ProductPage = {
  items: Product[];
  nextCursor: string | null;
};
export type ProductCreation = {
  name: string;
  baseUnit: Unit;
  categoryId?: string | null;
  archived?: boolean;
  id?: string;
};
export type CategoryAssignment = {
  productIds: string[];
  categoryId: string | null;
};
export type SupplierPrice = {
  /** Equal for prices of one supplier, currency and tax basis. */
  seriesKey: string;
  supplierId: string;
  supplierName: string;
  currency: string;
  includesTax: boolean;
  invoiceId: string;
  invoiceNumber: string | null;
  date: string;
  /** Per the product's baseUnit. */
  normalizedPrice: string;
  /** Per unit, as billed. */
  unitPrice: string;
  unit: Unit;
  /** Against the previous price of the series, if there is one. */
  changePct: string | null;
  isCheapest: boolean;
  /** On the cheapest price: the saving from buying everything at it. */
  monthlySaving: string | null;
};
export type PriceEntry = {
  /** Equal for prices of one supplier, currency and tax basis. */
  seriesKey: string;
  supplierId: string;
  supplierName: string;
  currency: string;
  includesTax: boolean;
  invoiceId: string;
  invoiceNumber: string | null;
  date: string;
  /** Per the product's baseUnit. */
  normalizedPrice: string;
  /** Per unit, as billed. */
  unitPrice: string;
  unit: Unit;
  /** Against the previous price of the series, if there is one. */
  changePct: string | null;
};
export type ProductDetail = {
  id: string;
  businessId: string;
  name: string;
  categoryId: string | null;
  categoryName: string | null;
  baseUnit: Unit;
  aliases: string[];
  archived: boolean;
  lastPrice: {
    /** Equal for prices of one supplier, currency and tax basis. */
    seriesKey: string;
    supplierId: string;
    supplierName: string;
    currency: string;
    includesTax: boolean;
    invoiceId: string;
    invoiceNumber: string | null;
    date: string;
    /** Per the product's baseUnit. */
    normalizedPrice: string;
    /** Per unit, as billed. */
    unitPrice: string;
    unit: Unit;
    /** Against the previous price of the series, if there is one. */
    changePct: string | null;
    /** The latest prices of the series up to this one, oldest first. */
    recentPrices: string[];
  } | null;
  /** A product in use can be archived, not deleted. */
  isInUse: boolean;
  /** In baseUnit; null without a purchase in the last 90 days. */
  monthlyQuantity: string | null;
  /** The last price of each series: the cheapest, then newest first. */
  supplierPrices: SupplierPrice[];
  /** Newest first; listProductPrices continues from nextCursor. */
  priceHistory: {
    items: PriceEntry[];
    nextCursor: string | null;
  };
  latestAlert: {
    id: string;
    businessId: string;
    productId: string;
    productName: string;
    baseUnit: Unit;
    supplierId: string;
    supplierName: string;
    currency: string;
    includesTax: boolean;
    invoiceId: string;
    invoiceNumber: string | null;
    date: string;
    previousInvoiceId: string;
    previousInvoiceNumber: string | null;
    previousDate: string;
    /** Per baseUnit. */
    previousPrice: string;
    /** Per baseUnit. */
    newPrice: string;
    changePct: string;
    /** The latest prices of the series up to this one, oldest first. */
    recentPrices: string[];
    /** Null when the series has no purchase in the last 90 days. */
    monthlyCost: string | null;
    cheaperSupplier: {
      supplierId: string;
      supplierName: string;
      normalizedPrice: string;
      date: string;
    } | null;
    read: boolean;
    createdAt: string;
  } | null;
};
export type ProductUpdate = {
  name?: string;
  baseUnit?: Unit;
  categoryId?: string | null;
  archived?: boolean;
};
export type ProductMerge = {
  /** The product that remains. The base units must convert into each other. */
  targetId: string;
};
export type PriceEntryPage = {
  items: PriceEntry[];
  nextCursor: string | null;
};
export type ProductAlias = {
  id: string;
  text: string;
  /** Null for an alias that the user typed. */
  supplierId: string | null;
  supplierName: string | null;
  packQuantity: string | null;
  packUnit: ('kg' | 'g' | 'lb' | 'oz' | 'l' | 'ml' | 'gal' | 'unit' | 'case' | null) | null;
};
export type ProductAliasPage = {
  items: ProductAlias[];
  nextCursor: string | null;
};
export type ProductAliasCreation = {
  id?: string;
  text: string;
};
export type PriceAlert = {
  id: string;
  businessId: string;
  productId: string;
  productName: string;
  baseUnit: Unit;
  supplierId: string;
  supplierName: string;
  currency: string;
  includesTax: boolean;
  invoiceId: string;
  invoiceNumber: string | null;
  date: string;
  previousInvoiceId: string;
  previousInvoiceNumber: string | null;
  previousDate: string;
  /** Per baseUnit. */
  previousPrice: string;
  /** Per baseUnit. */
  newPrice: string;
  changePct: string;
  /** The latest prices of the series up to this one, oldest first. */
  recentPrices: string[];
  /** Null when the series has no purchase in the last 90 days. */
  monthlyCost: string | null;
  cheaperSupplier: {
    supplierId: string;
    supplierName: string;
    normalizedPrice: string;
    date: string;
  } | null;
  read: boolean;
  createdAt: string;
};
export type PriceAlertPage = {
  items: PriceAlert[];
  nextCursor: string | null;
  unreadAlertCount: number;
  /** The greatest createdAt of all unread alerts: the createdUntil of markAllAlertsRead. */
  latestUnreadCreatedAt: string | null;
};
export type MarkAllAlertsRead = {
  /** Alerts created after this instant stay unread. */
  createdUntil: string;
};
export type PriceAlertUpdate = {
  read: boolean;
};
export type MonthSpend = {
  currency: string;
  /** Confirmed invoice totals of this month. */
  total: string;
  /** The same, from the first of last month to comparisonDate. */
  previousTotal: string;
  /** Null unless previousTotal > 0. */
  changePct: string | null;
};
export type PriceIncreaseCost = {
  currency: string;
  includesTax: boolean;
  monthlyCost: string;
  productCount: number;
};
export type UnconfirmedInvoice = {
  id: string;
  status: 'processing' | 'review' | 'failed';
};
export type Home = {
  /** In the business's time zone. */
  today: string;
  /** The same day of last month. */
  comparisonDate: string;
  /** In the business's currency. */
  monthSpend: {
    currency: string;
    /** Confirmed invoice totals of this month. */
    total: string;
    /** The same, from the first of last month to comparisonDate. */
    previousTotal: string;
    /** Null unless previousTotal > 0. */
    changePct: string | null;
  };
  otherCurrencySpend: MonthSpend[];
  /** One for each currency and tax basis: the business's currency first, then without tax first. */
  priceIncreaseCosts: PriceIncreaseCost[];
  unreadAlertCount: number;
  /** The greatest createdAt of all unread alerts: the createdUntil of markAllAlertsRead. */
  latestUnreadCreatedAt: string | null;
  /** The newest 3. */
  unreadAlerts: PriceAlert[];
  openOrderCount: number;
  /** All of them, so that a client can count them with its queued writes applied. */
  unconfirmedInvoices: UnconfirmedInvoice[];
  recentInvoices: InvoiceSummary[];
};
export type ReportGroup = 'supplier' | 'category' | 'month' | 'year';
export type ReportRow = {
  /** A supplier's or category's id, "uncategorized", "tax_and_other", YYYY-MM or YYYY. */
  key: string;
  label: string;
  lineTotalSum: string;
  invoiceTotalSum: string;
};
export type ReportTotals = {
  lineTotalSum: string;
  invoiceTotalSum: string;
};
export type PriceIncrease = {
  productId: string;
  productName: string;
  baseUnit: Unit;
  supplierId: string;
  supplierName: string;
  includesTax: boolean;
  /** Per baseUnit. */
  firstPrice: string;
  /** Per baseUnit. */
  lastPrice: string;
  changePct: string;
};
export type Report = {
  group: ReportGroup;
  /** The currency of every amount in the report. */
  currency: string;
  /** The currencies of the confirmed invoices in the period. */
  currencies: string[];
  /** Rows with data only: months and years ascending, others largest first. */
  rows: ReportRow[];
  totals: ReportTotals;
  /** The spend-weighted change over the products bought at both ends of the period. */
  priceChange: {
    changePct: string;
    productCount: number;
    firstDate: string;
    lastDate: string;
  } | null;
  topPriceIncreases: PriceIncrease[];
};
export type InvoiceListItem = {
  id: string;
  status: InvoiceStatus;
  failureReason:
    | (
        | 'no_invoice_found'
        | 'unreadable_file'
        | 'encrypted_pdf'
        | 'too_many_pages'
        | 'too_many_lines'
        | 'timeout'
        | 'internal_error'
        | null
      )
    | null;
  supplierId: string | null;
  /** The name on the page while supplierId is null. */
  supplierName: string | null;
  number: string | null;
  date: string | null;
  currency: string;
  total: string | null;
  pageCount: number;
  alertCount: number;
  version: number;
  createdAt: string;
  /** Per currency, the sum of all confirmed invoices that match the query in this invoice's month. Empty unless confirmed. */
  monthTotals: {
    currency: string;
    total: string;
  }[];
};
export type InvoicePage = {
  items: InvoiceListItem[];
  nextCursor: string | null;
};
export type TotalsAdjustment = {
  description: string;
  amount: string;
};
export type HeaderConfidence = {
  supplier: number;
  number: number;
  date: number;
  currency: number;
  total: number;
};
export type BoundingBox = {
  x: number;
  y: number;
  width: number;
  height: number;
};
export type FieldLocation = {
  pageNumber: number;
  boundingBox: BoundingBox;
};
export type InvoiceFile = {
  fileNumber: number;
  mimeType: string;
  pageCount: number;
};
export type InvoicePageImage = {
  pageNumber: number;
  width: number;
  height: number;
};
export type LineProduct = {
  id: string;
  name: string;
  baseUnit: Unit;
};
export type LineConfidence = {
  rawDescription: number;
  quantity: number;
  unit: number;
  unitPrice: number;
  lineTotal: number;
};
export type InvoiceLine = {
  id: string;
  rawDescription: string;
  kind: 'product' | 'charge' | 'credit';
  quantity: string;
  unit: Unit;
  unitPrice: string;
  discountPct: string | null;
  lineTotal: string;
  productId: string | null;
  product: {
    id: string;
    name: string;
    baseUnit: Unit;
  } | null;
  /** The product that Confirm creates. */
  newProduct: {
    name: string;
    baseUnit: Unit;
  } | null;
  /** Products whose name is similar to newProduct. */
  suggestedProducts: LineProduct[];
  /** With packUnit, the accepted content of one `unit`. */
  packQuantity: string | null;
  packUnit: ('kg' | 'g' | 'lb' | 'oz' | 'l' | 'ml' | 'gal' | 'unit' | 'case' | null) | null;
  /** The printed pack size, accepted or not. */
  proposedPack: {
    quantity: string;
    unit: Unit;
  } | null;
  previousPrice: {
    /** The net price per the product's baseUnit. */
    normalizedPrice: string;
    date: string;
    invoiceId: string;
  } | null;
  confidence: number;
  fieldConfidence: LineConfidence;
  pageNumber: number | null;
  boundingBox: {
    x: number;
    y: number;
    width: number;
    height: number;
  } | null;
};
export type Invoice = {
  id: string;
  businessId: string;
  status: InvoiceStatus;
  failureReason:
    | (
        | 'no_invoice_found'
        | 'unreadable_file'
        | 'encrypted_pdf'
        | 'too_many_pages'
        | 'too_many_lines'
        | 'timeout'
        | 'internal_error'
        | null
      )
    | null;
  version: number;
  orderId: string | null;
  number: string | null;
  date: string | null;
  currency: string;
  /** Set while the invoice is unconfirmed and the page shows a currency other than `currency`. */
  printedCurrency: string | null;
  subtotal: string | null;
  tax: string | null;
  total: string | null;
  pricesIncludeTax: boolean;
  /** Fees (positive) and rebates (negative) of the totals block, which are not lines. */
  adjustments: TotalsAdjustment[];
  fieldConfidence: HeaderConfidence;
  fieldLocations: {
    supplier?: FieldLocation;
    number?: FieldLocation;
    date?: FieldLocation;
    currency?: FieldLocation;
    total?: FieldLocation;
  };
  imageKeys: string[];
  /** The uploads, served at /invoices/{id}/image/{fileNumber}. */
  files: InvoiceFile[];
  /** The upright JPEG pages, served at /invoices/{id}/pages/{pageNumber} after extraction. */
  pages: InvoicePageImage[];
  supplierId: string | null;
  supplier: {
    id: string;
    name: string;
  } | null;
  /** The supplier that Confirm creates. */
  newSupplier: {
    name: string;
    taxId?: string | null;
  } | null;
  duplicate: {
    id: string;
    number: string | null;
    date: string | null;
    total: string | null;
    status: InvoiceStatus;
  } | null;
  lines: InvoiceLine[];
  alerts: PriceAlert[];
  createdBy: string | null;
  createdAt: string;
  confirmedAt: string | null;
};
export type InvoiceLineInput = {
  /** An existing line's id keeps its box, confidence and proposedPack. */
  id?: string;
  rawDescription: string;
  /** Defaults to product. */
  kind?: 'product' | 'charge' | 'credit';
  quantity: string;
  unit: Unit;
  unitPrice: string;
  discountPct?: string | null;
  lineTotal: string;
  /** Null without newProduct makes the line untracked. With both omitted, a fetch matches the line. */
  productId?: string | null;
  newProduct?: {
    name: string;
    baseUnit: Unit;
  } | null;
  /** Omitted, it is the size that the supplier's alias holds, or a new product's printed size. */
  packQuantity?: string | null;
  packUnit?: ('kg' | 'g' | 'lb' | 'oz' | 'l' | 'ml' | 'gal' | 'unit' | 'case' | null) | null;
  /** True sets every confidence of the line to 1. */
  isChecked?: boolean;
};
export type InvoiceCreation = {
  supplierId?: string | null;
  newSupplier?: {
    name: string;
    taxId?: string | null;
  } | null;
  orderId?: string | null;
  number?: string | null;
  date?: string | null;
  currency?: string;
  subtotal?: string | null;
  tax?: string | null;
  total?: string | null;
  pricesIncludeTax?: boolean;
  /** Replaces all lines. */
  lines?: InvoiceLineInput[];
  id?: string;
};
export type InvoicePreview = {
  supplierId: string | null;
  supplier: {
    id: string;
    name: string;
  } | null;
  /** The supplier that Confirm creates. */
  newSupplier: {
    name: string;
    taxId?: string | null;
  } | null;
  duplicate: {
    id: string;
    number: string | null;
    date: string | null;
    total: string | null;
    status: InvoiceStatus;
  } | null;
  lines: InvoiceLine[];
};
export type InvoiceUpdate = {
  supplierId?: string | null;
  newSupplier?: {
    name: string;
    taxId?: string | null;
  } | null;
  orderId?: string | null;
  number?: string | null;
  date?: string | null;
  currency?: string;
  subtotal?: string | null;
  tax?: string | null;
  total?: string | null;
  pricesIncludeTax?: boolean;
  /** Replaces all lines. */
  lines?: InvoiceLineInput[];
  version: number;
};
export type PricePoint = {
  id: string;
  businessId: string;
  productId: string;
  supplierId: string;
  invoiceId: string;
  date: string;
  currency: string;
  includesTax: boolean;
  /** The net price per `unit`. */
  unitPrice: string;
  unit: Unit;
  /** The net price per the product's baseUnit. */
  normalizedPrice: string;
};
export type Confirmation = {
  invoice: Invoice;
  pricePoints: PricePoint[];
  alerts: PriceAlert[];
};
export type ConfirmationRequest = {
  supplierId?: string | null;
  newSupplier?: {
    name: string;
    taxId?: string | null;
  } | null;
  orderId?: string | null;
  number?: string | null;
  date?: string | null;
  currency?: string;
  subtotal?: string | null;
  tax?: string | null;
  total?: string | null;
  pricesIncludeTax?: boolean;
  /** Replaces all lines. */
  lines?: InvoiceLineInput[];
  version?: number;
};
export type OrderStatus = 'draft' | 'sent' | 'received' | 'cancelled';
export type OrderSummary = {
  id: string;
  businessId: string;
  supplierId: string;
  supplierName: string;
  number: string;
  status: OrderStatus;
  channel: Channel | null;
  note: string | null;
  deliveryDate: string | null;
  currency: string;
  estimatedTotal: string;
  lineCount: number;
  unpricedLineCount: number;
  version: number;
  sentAt: string | null;
  createdBy: string | null;
  createdAt: string;
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor: string | null;
};
export type OrderLine = {
  id: string;
  orderId: string;
  productId: string;
  productName: string;
  baseUnit: Unit;
  quantity: string;
  unit: Unit;
  /** The supplier's last price per `unit` when the line was saved. */
  lastKnownPrice: string | null;
};
export type PurchaseOrder = {
  id: string;
  businessId: string;
  supplierId: string;
  supplierName: string;
  number: string;
  status: OrderStatus;
  channel: Channel | null;
  note: string | null;
  deliveryDate: string | null;
  currency: string;
  estimatedTotal: string;
  lineCount: number;
  unpricedLineCount: number;
  version: number;
  sentAt: string | null;
  createdBy: string | null;
  createdAt: string;
  lines: OrderLine[];
  invoices: {
    id: string;
    number: string | null;
    date: string | null;
  }[];
};
export type OrderLineInput = {
  productId: string;
  quantity: string;
  unit: Unit;
};
export type OrderCreation = {
  supplierId: string;
  note?: string | null;
  deliveryDate?: string | null;
  lines: OrderLineInput[];
  id?: string;
};
export type OrderUpdate = {
  supplierId?: string;
  note?: string | null;
  deliveryDate?: string | null;
  lines?: OrderLineInput[];
  version: number;
  status?: OrderStatus;
  /** With status `sent`: whatsapp (the default for a draft), or null for copied or shared text. */
  channel?: ('whatsapp' | null) | null;
};
export type OrderEmailRequest = {
  version?: number;
};
export type OrderGuideItem = {
  productId: string;
  productName: string;
  baseUnit: Unit;
  /** The unit of the last purchase. */
  unit: 'kg' | 'g' | 'lb' | 'oz' | 'l' | 'ml' | 'gal' | 'unit' | 'case';
  unitPrice: string;
  normalizedPrice: string;
  date: string;
  /** In `unit`, with a catch weight rounded. Null when no recent invoice has the product. */
  medianQuantity: string | null;
  /** True when at least half of the supplier's recent invoices have the product. */
  isRegular: boolean;
};
export type OrderGuide = {
  items: OrderGuideItem[];
};
export type PriceInquiry = {
  text: string;
};
