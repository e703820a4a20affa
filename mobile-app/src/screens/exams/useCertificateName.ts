import { useRef, useState } from 'react';
import { usePreferences } from '../../stores/preferences-store';
import { useStudy } from '../../stores/study';

const SAVE_DEBOUNCE_MS = 500;

/** The editable `certificateName` preference. A pending save still runs after unmount. */
export function useCertificateName() {
  const storedName = useStudy(({ learner }) => learner.preferences.certificateName);
  const setPreference = usePreferences((state) => state.setPreference);
  const [draftName, setDraftName] = useState<string | null>(null);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function setName(name: string) {
    setDraftName(name);
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(
      () => void setPreference('certificateName', name.trim()),
      SAVE_DEBOUNCE_MS,
    );
  }

  return { name: draftName ?? storedName, setName };
}
