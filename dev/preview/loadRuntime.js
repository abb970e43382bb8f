import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import './app.css';

/** Loads Skia's engine and the fonts. Import modules that use Skia only after this resolves. */
export function loadRuntime() {
  return Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...Array.from(document.fonts, fontFace => fontFace.load()),
  ]);
}
