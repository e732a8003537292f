import { useEffect, useState } from 'react';
import { retryOpening } from '../data/device/reopening';
import { openEarly, startOpening } from './opening';
import { useStore } from './useStore';

/** The diary, open for as long as the app is mounted, or the reason why it is not. */
export function useOpenedDiary() {
  const [opening, setOpening] = useState(openEarly);
  useEffect(() => opening.close, [opening]);
  return {
    ...useStore(opening.state),
    tryAgain: () => retryOpening(() => setOpening(startOpening())),
    startOver: () => setOpening(startOpening({ erasesFirst: true })),
  };
}
