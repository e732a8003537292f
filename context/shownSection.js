import { createStore } from '../utils/store';

/** The section on the tab in view, whose age the header gives. Null stands for all of them. */
export const shownSection = createStore('grades');
