import { createContext, useContext } from 'react';

/** Whose data a screen shows: the active profile, or one child's inside Family and the switcher. */
export const ProfileScope = createContext(null);

export const useProfile = () => useContext(ProfileScope);
