import { createSlice } from '@reduxjs/toolkit';

export const tripHistorySlice = createSlice({
  name: 'tripHistory',
  initialState: {},
  reducers: {},
});
