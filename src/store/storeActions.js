import { createAction } from '@reduxjs/toolkit';

/** Resets every stored slice to its initial state. */
export const localDataErased = createAction('store/localDataErased');
