import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

const DiaryContext = createContext(null);

export function DiaryProvider({ diary, queries, children }) {
  return (
    <DiaryContext value={diary}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </DiaryContext>
  );
}

export const useDiary = () => useContext(DiaryContext);
