import { useCallback } from 'react';
import { PromptSheet, type Prompt } from '../components/common/PromptSheet';
import { useSheet } from './useSheet';

type ShowPrompt = <Choice>(prompt: Prompt<Choice>) => Promise<Choice | null>;

export type Confirmation = Omit<Prompt<true>, 'choices'> & { confirmLabel: string };

/** Returns a function that shows a prompt and resolves to the choice, or to null on Cancel. */
export function usePrompt(): ShowPrompt {
  const { showSheet } = useSheet();
  return useCallback<ShowPrompt>(
    prompt => showSheet(closeSheet => <PromptSheet {...prompt} onChoose={closeSheet} />),
    [showSheet],
  );
}

export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const showPrompt = usePrompt();
  return useCallback(
    async ({ confirmLabel, ...prompt }) =>
      (await showPrompt({ ...prompt, choices: [{ label: confirmLabel, value: true }] })) === true,
    [showPrompt],
  );
}
