import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

/** The data of a price-alert notification. */
export const alertTargetSchema = z.object({
  businessId: z.string(),
  alertId: z.string(),
  productId: z.string(),
  productName: z.string(),
});
export type AlertTarget = z.infer<typeof alertTargetSchema>;

export const notificationsStateSchema = z.object({
  /** By business id: the greatest createdAt of the alerts that this phone has processed. */
  alertCursors: z.record(z.string(), z.string()),
  /** A pressed notification. It is kept here because a switch of business remounts the navigator. */
  pendingTarget: alertTargetSchema.nullable(),
});

const initialState: z.infer<typeof notificationsStateSchema> = {alertCursors: {}, pendingTarget: null};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    alertCursorAdvanced(state, {payload}: PayloadAction<{businessId: string; createdAt: string}>) {
      state.alertCursors[payload.businessId] = payload.createdAt;
    },
    pendingTargetChanged(state, action: PayloadAction<AlertTarget | null>) {
      state.pendingTarget = action.payload;
    },
  },
});

export const {alertCursorAdvanced, pendingTargetChanged} = notificationsSlice.actions;
