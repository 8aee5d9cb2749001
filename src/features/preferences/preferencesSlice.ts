import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

/** These belong to the phone, and outlast a sign-out. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  areNotificationsEnabled: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {theme: 'system', areNotificationsEnabled: true};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
