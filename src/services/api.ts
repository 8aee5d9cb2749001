import {generatedApi} from './generatedApi';
import {buildRequest, type ListOperation, type ListPage} from './operations';

const FULL_LIST_PAGE_SIZE = 500;

export interface ListRequest {
  operation: ListOperation;
  businessId: string;
  filters: object;
}

/** The generated endpoints, and two that read any keyset-paginated operation. */
export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    pagedList: build.infiniteQuery<ListPage, ListRequest, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: lastPage => lastPage.nextCursor},
      query: ({queryArg: {operation, businessId, filters}, pageParam}) =>
        buildRequest(operation, {...filters, businessId, cursor: pageParam ?? undefined}),
    }),

    fullList: build.query<unknown[], ListRequest>({
      async queryFn({operation, businessId, filters}, _queryApi, _extraOptions, baseQuery) {
        const items: unknown[] = [];
        let cursor: string | undefined;
        do {
          const args = {...filters, businessId, cursor, limit: FULL_LIST_PAGE_SIZE};
          const {data, error} = await baseQuery(buildRequest(operation, args));
          if (error !== undefined) return {error};
          const page = data as ListPage;
          items.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor !== undefined);
        return {data: items};
      },
    }),
  }),
});
