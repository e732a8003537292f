import { COMMON } from '../../constants/labels/common';
import { shareList } from '../../hooks/sharing';
import { GlyphButton } from '../ui/Button';

/** `compose` gives the text, or a promise of it, when it is asked for. */
export function ShareButton({ label = COMMON.share, compose }) {
  return (
    <GlyphButton icon="share" tone="secondary" label={label} onPress={() => shareList(compose())} />
  );
}
