import { useWording } from '../../context/language';
import { shareList } from '../../hooks/sharing';
import { GlyphButton } from '../ui/Button';

/** `compose` gives the text, or a promise of it, when it is asked for. */
export function ShareButton({ label, compose }) {
  const { COMMON } = useWording();
  return (
    <GlyphButton
      icon="share"
      tone="secondary"
      label={label ?? COMMON.share}
      onPress={() => shareList(compose())}
    />
  );
}
