import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {businessesRetained} from '../../store/apiCache';
import type {SliceCodec} from '../../store/createPersistConfig';

export const storedDraftSchema = z.object({
  businessId: z.string(),
  typeName: z.string(),
  typeVersion: z.number(),
  id: z.string(),
  isUnsentWork: z.boolean(),
  value: z.unknown(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;
export type DraftKey = Pick<StoredDraft, 'businessId' | 'typeName' | 'id'>;

export interface DraftsState {
  records: Record<string, StoredDraft>;
}

export function formatDraftKey({businessId, typeName, id}: DraftKey): string {
  return `${businessId}/${typeName}/${id}`;
}

const initialState: DraftsState = {records: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, action: PayloadAction<StoredDraft>) {
      state.records[formatDraftKey(action.payload)] = action.payload;
    },
    draftDeleted(state, action: PayloadAction<DraftKey>) {
      delete state.records[formatDraftKey(action.payload)];
    },
  },
  extraReducers: builder =>
    builder.addCase(businessesRetained, (state, {payload: businessIds}) => {
      for (const [key, draft] of Object.entries(state.records)) {
        if (!businessIds.includes(draft.businessId)) delete state.records[key];
      }
    }),
});

export const {draftSaved, draftDeleted} = draftsSlice.actions;

export const draftsCodec: SliceCodec<DraftsState, StoredDraft> = {
  toRecords: state => state.records,
  fromRecords: records => ({records}),
};
