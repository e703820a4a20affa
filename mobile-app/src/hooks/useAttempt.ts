import { useState } from 'react';
import type { AccountProblem } from '../stores/account-store';
import { problemNotice } from '../text/problems';

/** Runs an account action, and holds whether it is under way and why it last failed. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<AccountProblem | null>(null);

  function attempt(action: () => Promise<AccountProblem | null>, onSuccess?: () => void) {
    if (busy) return;
    setBusy(true);
    setProblem(null);
    void action().then((found) => {
      setBusy(false);
      setProblem(found);
      if (!found) onSuccess?.();
    });
  }

  return { attempt, busy, notice: problem && problemNotice(problem) };
}
