import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const authStateSchema = z.object({selectedBusinessId: z.string().nullable()});
export type AuthState = z.infer<typeof authStateSchema>;

const initialState: AuthState = {selectedBusinessId: null};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    businessSelected(state, action: PayloadAction<string>) {
      state.selectedBusinessId = action.payload;
    },
  },
});

export const {businessSelected} = authSlice.actions;
