const escape = (letter: string): string => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The same JSON in ASCII, if that is smaller: a browser stores any other text at two bytes a letter. */
export function compactJson(json: string): string {
  const ascii = json.replace(/[\u0080-\uffff]/g, escape);
  // A string that was made from a wide one stays wide until it is decoded afresh.
  return ascii.length < json.length * 2 ? new TextDecoder().decode(new TextEncoder().encode(ascii)) : json;
}
