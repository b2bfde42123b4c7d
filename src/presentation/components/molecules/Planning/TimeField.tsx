import type { ReactElement } from 'react';
import { parseTimeOfDay } from '../../../../domain/planning/typedValues';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { FormField, type FormFieldProps } from './FormField';

/** A time of day, typed on the number keypad. "730" becomes "07:30" when the field loses focus. */
export function TimeField(props: FormFieldProps): ReactElement {
  const { formatTimeOfDay } = useFormatter();

  function normalizeText(): void {
    const minute = parseTimeOfDay(props.value).value;
    const text = minute === undefined ? props.value : formatTimeOfDay(minute);
    if (text !== props.value) props.onChangeText(text);
  }

  return <FormField {...props} onBlur={normalizeText} />;
}
