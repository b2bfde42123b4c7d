export const PRINT_LABEL_SIZE = 12;

/** The mean width of a bold character, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;

export function estimatePrintLabelWidth(text: string, size = PRINT_LABEL_SIZE): number {
  return (text.length + 0.5) * CHARACTER_WIDTH_EM * size;
}
