import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar, FixedScreen, Segmented } from '../../components/ui';
import { spacing } from '../../theme';
import { SavedNoteList } from './SavedNoteList';
import { WeakConceptList } from './WeakConceptList';
import { WheelBalance } from './WheelBalance';

const TABS = [
  { value: 'weakConcepts', label: 'Por reforzar' },
  { value: 'savedNotes', label: 'Guardadas' },
] as const;

export function TutorScreen() {
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]['value']>('weakConcepts');
  return (
    <FixedScreen
      header={
        <>
          <AppBar title="Tutor con IA">
            <WheelBalance />
          </AppBar>
          <View style={styles.tabs}>
            <Segmented options={TABS} value={activeTab} onChange={setActiveTab} />
          </View>
        </>
      }
    >
      {activeTab === 'weakConcepts' ? <WeakConceptList /> : <SavedNoteList />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
