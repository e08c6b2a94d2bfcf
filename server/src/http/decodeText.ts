import { isAscii, isUtf8 } from 'node:buffer';

import sniffEncoding from 'html-encoding-sniffer';

/**
 * Goes by the byte-order mark, then `charset`, then an XML declaration, and otherwise UTF-8. Labels
 * are often a server's default, so the bytes alone decide whether the text is UTF-8: accented text
 * in another encoding is next to never valid as that.
 */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  if (isUtf8(bytes) && !isAscii(bytes)) return new TextDecoder().decode(bytes);
  const transportLayerEncodingLabel = charset?.replace(/^utf-?8$/i, '');
  const encoding = sniffEncoding(bytes, { xml: true, transportLayerEncodingLabel });
  return new TextDecoder(encoding).decode(bytes);
}
