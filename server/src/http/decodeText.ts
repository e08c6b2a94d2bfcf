import sniffEncoding from 'html-encoding-sniffer';

/** Goes by the byte-order mark, then `charset`, then an XML declaration, and otherwise UTF-8. */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  const encoding = sniffEncoding(bytes, { xml: true, transportLayerEncodingLabel: charset });
  return new TextDecoder(encoding).decode(bytes);
}
