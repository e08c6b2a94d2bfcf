import { readFile } from 'node:fs/promises';

import { decodeText } from '../http/decodeText.ts';
import { SetupError } from '../setupError.ts';

const MAX_MISTAKES_SHOWN = 20;

/** One line for each mistake, each starting with the name of the file. */
export function refusal(fileName: string, mistakes: string[]): SetupError {
  const more = mistakes.length - MAX_MISTAKES_SHOWN;
  const lines = [
    ...mistakes.slice(0, MAX_MISTAKES_SHOWN),
    ...(more > 0 ? [`and ${more} more`] : []),
  ];
  return new SetupError(lines.map((line) => `${fileName}: ${line}`).join('\n'));
}

/** Bytes that the encoding cannot explain become U+FFFD. */
export async function readText(path: string, fileName: string, encoding?: string): Promise<string> {
  const bytes = await readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw refusal(fileName, [
      code === 'ENOENT' ? 'there is no such file' : `cannot be read (${code})`,
    ]);
  });
  return decodeText(bytes, encoding);
}

export function formatOf(text: string): 'OPML' | 'XML' | 'JSON' | 'CSV' | 'a workbook' | undefined {
  // The signatures of .xlsx and .ods files, and of .xls files.
  if (/^(PK\p{Cc}{2}|.{1,4}\p{Cc}.{1,2}\p{Cc})/u.test(text) && text.includes('\0'))
    return 'a workbook';
  if (/^\s*</.test(text)) return /<opml[\s>]/i.test(text) ? 'OPML' : 'XML';
  if (/^\s*([[{]|\/[/*])/.test(text)) return 'JSON';
  return /[,;\t|]/.test(text) && !/"\s*:\s*[[{"]/.test(text) ? 'CSV' : undefined;
}
