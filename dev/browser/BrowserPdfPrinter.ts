import { Asset } from 'expo-asset';
import { strFromU8 } from 'fflate';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { FontName } from '@/services/transfer/pdfPrinter';

import { FakePdfPrinter } from '../fakes/FakePdfPrinter';

export class BrowserPdfPrinter extends FakePdfPrinter {
  override async readFontBase64(fontName: FontName): Promise<string> {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontName]).uri);
    return btoa(strFromU8(new Uint8Array(await response.arrayBuffer()), true));
  }
}
