import { useState } from 'react';
import { Button } from './Button';
import { Confirmation } from './Confirmation';

/** A button that asks first. `asks` holds the props of the `Confirmation`. */
export function GuardedButton({ asks, ...props }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...props} onPress={() => setAsking(true)} />
      {isAsking && <Confirmation {...asks} onClose={() => setAsking(false)} />}
    </>
  );
}
