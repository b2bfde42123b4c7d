import type { ReactElement } from 'react';
import { Sheet } from '../Sheet/Sheet';
import { MapSheet, type MapSheetProps } from './MapSheet';

interface Props extends MapSheetProps {
  isOverMap: boolean;
}

/** The details of a selection. Over a list the sheet is modal, so a screen reader moves into it. */
export function DetailSheet({ ref, isOverMap, ...sheetProps }: Props): ReactElement {
  return isOverMap ? <MapSheet ref={ref} {...sheetProps} /> : <Sheet {...sheetProps} />;
}
