import { FAILURES } from '../constants/labels/failures';
import { failureCode } from '../data/Failure';
import { createStore } from '../utils/store';

export const currentToast = createStore(null);

export const showToast = (message) => currentToast.set({ message });

export const failureMessage = (error) => FAILURES[failureCode(error)];

export const showFailure = (error) => showToast(failureMessage(error));
