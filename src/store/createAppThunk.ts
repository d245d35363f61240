import { createAsyncThunk } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

export const createAppThunk = createAsyncThunk.withTypes<{ extra: Services }>();
