/** What a terminal would obey: escapes, line breaks, and marks that reorder a line. */
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** A model's or a feed's words as one line that a terminal only shows. */
export const terminalLine = (text: string): string => text.replace(CONTROLS, ' ');

/** A heading, with the other lines indented under it. */
export const terminalBlock = (lines: string[]): string => lines.map(terminalLine).join('\n  ');

/** `JSON.stringify` alone leaves some of those characters as they are. */
export const terminalJson = (value: unknown): string =>
  JSON.stringify(value).replace(
    CONTROLS,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
