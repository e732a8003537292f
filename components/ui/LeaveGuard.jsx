import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserExits } from '../../hooks/useBrowserExits';
import { Confirmation } from './Confirmation';

/** While it `isOn`, leaving the page asks first. The rest are the props of the `Confirmation`. */
export function LeaveGuard({ isOn, ...asks }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isOn, ({ data }) => setLeaving(data.action));
  useBrowserExits(isOn);
  if (!leaving) return null;
  return (
    <Confirmation
      {...asks}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
