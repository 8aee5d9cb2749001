import {v4 as createUuid} from 'uuid';
import {normalizeText} from '../../domain';
import type {ApiError} from '../../services/apiError';
import {useWrite} from '../../sync/useWrite';
import {useCategories} from './useCatalog';

type CreateCategory = (name: string) => Promise<{id: string; error?: undefined} | {error: ApiError}>;

/** The returned function resolves with the id of the category of that name, which it creates if necessary. */
export function useCreateCategory(): CreateCategory {
  const categories = useCategories({isCacheOnly: true}).items;
  const submitWrite = useWrite();
  return async name => {
    const existing = categories.find(category => normalizeText(category.name) === normalizeText(name));
    if (existing) return {id: existing.id};
    const id = createUuid();
    const result = await submitWrite('createCategory', {body: {id, name}}, {label: name});
    return result.status === 'rejected' ? {error: result.error} : {id};
  };
}
