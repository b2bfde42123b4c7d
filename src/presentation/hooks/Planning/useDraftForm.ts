import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import type { FormResult } from '../../../domain/planning/typedValues';
import { announceText } from '../../announcements';
import { formatInputError } from '../../presenters/Planning/inputErrors';
import { useFormatter } from '../App/useFormatter';

interface Options<Draft, Value> {
  /** Names what is being edited. Each key keeps its own typed text. */
  key: string;
  savedDraft: Draft;
  parseDraft(draft: Draft): FormResult<Value>;
  onSave(value: Value): void;
}

export interface DraftForm<Draft> {
  /** The typed text, or else the saved values. */
  draft: Draft;
  isUnsaved: boolean;
  /** Errors appear once a save has been refused, and follow the text from then on. */
  hasErrors: boolean;
  getError(fieldName: string): string | undefined;
  changeDraft(changes: Partial<Draft>): void;
  /** Returns whether the draft was valid and has been saved. */
  saveDraft(): boolean;
  discardDraft(): void;
}

interface Edit<Draft> {
  draft: Draft;
  wasRefused?: boolean;
}

/** A form whose typed text outlives its sheet. */
export function useDraftForm<Draft, Value>(options: Options<Draft, Value>): DraftForm<Draft> {
  const { key, savedDraft, parseDraft, onSave } = options;
  const formatter = useFormatter();
  const [edits, setEdits] = useState<Partial<Record<string, Edit<Draft>>>>({});
  const { draft, wasRefused } = edits[key] ?? { draft: savedDraft };
  const errors = wasRefused ? parseDraft(draft).errors : undefined;

  function setEdit(edit: Edit<Draft> | undefined): void {
    setEdits((current) => ({ ...current, [key]: edit }));
  }

  return {
    draft,
    isUnsaved: !isEqual(draft, savedDraft),
    hasErrors: errors !== undefined,
    getError(fieldName): string | undefined {
      const error = errors?.[fieldName];
      return error && formatInputError(error, formatter);
    },
    changeDraft: (changes) => setEdit({ draft: { ...draft, ...changes }, wasRefused }),
    discardDraft: () => setEdit(undefined),
    saveDraft(): boolean {
      const result = parseDraft(draft);
      if (result.errors) {
        const reason = formatInputError(Object.values(result.errors)[0]!, formatter);
        announceText(
          t({ message: `Not saved. ${reason}`, comment: '{reason} is a whole sentence' }),
        );
        setEdit({ draft, wasRefused: true });
        return false;
      }
      onSave(result.value);
      setEdit(undefined);
      return true;
    },
  };
}
