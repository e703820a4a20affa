import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar, FixedScreen, Segmented } from '../../components/ui';
import { spacing } from '../../theme';
import { DistanceSimulator } from './DistanceSimulator';
import { GuideSections } from './GuideSections';
import { SignGrid } from './SignGrid';

const TABS = [
  { value: 'driving', label: 'Conducir en Chile' },
  { value: 'signs', label: 'Señales' },
  { value: 'distance', label: 'Distancia' },
] as const;

export function GuideScreen() {
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]['value']>('driving');
  return (
    <FixedScreen
      header={
        <>
          <AppBar title="Guía" />
          <View style={styles.tabBar}>
            <View style={styles.tabs}>
              <Segmented options={TABS} value={activeTab} onChange={setActiveTab} />
            </View>
          </View>
        </>
      }
    >
      {activeTab === 'driving' && <GuideSections />}
      {activeTab === 'signs' && <SignGrid />}
      {activeTab === 'distance' && <DistanceSimulator />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  tabBar: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  // `minWidth` keeps the three labels on one line, by overflowing the padding on narrow screens.
  tabs: { width: '100%', minWidth: 296 },
});
