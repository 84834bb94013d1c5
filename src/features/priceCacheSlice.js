import { createSlice } from '@reduxjs/toolkit';

export const priceCacheSlice = createSlice({ name: 'priceCache', initialState: {}, reducers: {} });
