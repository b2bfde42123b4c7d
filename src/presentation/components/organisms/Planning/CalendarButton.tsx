import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { CalendarEvent } from '../../../../application/ports/CalendarPort';
import { useServices } from '../../../hooks/App/useServices';
import { ActionButton } from '../../atoms/Common/ActionButton';

interface Props {
  getEvent(): CalendarEvent;
}

export function CalendarButton({ getEvent }: Props): ReactElement {
  const { calendar, toastStore } = useServices();
  const [isPending, setIsPending] = useState(false);

  async function addEvent(): Promise<void> {
    const { showToast } = toastStore.getState();
    setIsPending(true);
    try {
      const outcome = await calendar.addEvent(getEvent());
      if (outcome === 'downloaded') showToast(t`Saved to your downloads.`);
    } catch {
      showToast(t`The calendar could not be opened. Please try again.`);
    }
    setIsPending(false);
  }

  return (
    <ActionButton
      icon="calendar-outline"
      title={t`Add to calendar`}
      isDisabled={isPending}
      onPress={addEvent}
    />
  );
}
