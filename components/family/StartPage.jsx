import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { PATHS } from '../../constants/routes';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { useHousehold, useSetting } from '../../hooks/useStore';
import { hasFamily } from '../../utils/profiles';
import { Card } from '../ui/Card';
import { Toggle } from '../ui/Toggle';

const launchedDiaries = new WeakSet();

/** For the navigator. Tabs that open after its first screen are no longer the launch. */
export function useEndOfLaunch() {
  const diary = useDiary();
  useEffect(() => void launchedDiaries.add(diary), [diary]);
}

/** A link to another tab opens that tab. */
function UnlessLinked({ children }) {
  const [launchPath] = useState(usePathname());
  return launchPath === PATHS.grades ? <Redirect href={PATHS.family} /> : children;
}

/** Around the tabs: launches on Family in their place, for a parent who chose that. */
export function StartPage({ children }) {
  const diary = useDiary();
  const [startsOnFamily] = useState(
    () =>
      !launchedDiaries.has(diary) &&
      diary.preferences.settings.get().opensOnFamily &&
      hasFamily(diary.household.state.get().profiles),
  );
  return startsOnFamily ? <UnlessLinked>{children}</UnlessLinked> : children;
}

export function StartPageChoice() {
  const { PARENT } = useWording();
  const { preferences } = useDiary();
  const isOn = useSetting('opensOnFamily');
  const isOffered = useHousehold(({ profiles }) => hasFamily(profiles));
  if (!isOffered) return null;
  return (
    <Card>
      <Toggle
        label={PARENT.opensOnFamily}
        hint={PARENT.opensOnFamilyHint}
        isOn={isOn}
        onChange={(opensOnFamily) =>
          preferences.changeSettings({ opensOnFamily }).catch(showFailure)
        }
      />
    </Card>
  );
}
