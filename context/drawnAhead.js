import { createContext, useContext } from 'react';

/** True inside a tab that is drawn behind the chosen one, until the user first goes to it. */
export const DrawnAhead = createContext(false);

export const useIsDrawnAhead = () => useContext(DrawnAhead);
