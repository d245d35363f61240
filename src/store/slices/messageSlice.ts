import {
  createSlice,
  isRejectedWithValue,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { i18n } from '@/i18n';

interface MessageState {
  text: string | null;
  /** Restarts the snackbar's timer when a message replaces another. */
  sequenceNumber: number;
}

const initialState: MessageState = { text: null, sequenceNumber: 0 };

function isFailedMutation(action: UnknownAction): boolean {
  return isRejectedWithValue(action) && action.type.endsWith('/executeMutation/rejected');
}

function replaceMessage(state: MessageState, text: string): MessageState {
  return { text, sequenceNumber: state.sequenceNumber + 1 };
}

/** The snackbar's text. Every failed mutation is reported here, so no screen can omit it. */
export const messageSlice = createSlice({
  name: 'message',
  initialState,
  reducers: {
    showMessage: (state, { payload }: PayloadAction<string>) => replaceMessage(state, payload),
    dismissMessage: (state) => ({ ...state, text: null }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isFailedMutation, (state) =>
      replaceMessage(state, i18n.t('errors.actionFailed')),
    );
  },
});

export const { showMessage, dismissMessage } = messageSlice.actions;
