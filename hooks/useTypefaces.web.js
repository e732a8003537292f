import { FONT_FILES } from '../theme/fontFiles';

// A browser lays text out again when a font arrives, so nothing waits. expo-font would poll for it.
for (const [family, address] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${address}")`);
  document.fonts.add(face);
  face.load().catch(() => {});
}

export const useTypefaces = () => true;
