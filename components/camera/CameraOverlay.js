import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import SheetLayout from '../SheetLayout';
import CameraFailure from './CameraFailure';
import ChipBar from './ChipBar';
import LocationHelp from './LocationHelp';
import ProjectSwitcher from './ProjectSwitcher';
import ShutterBar from './ShutterBar';
import TemplateEditor from './TemplateEditor';
import TopBar from './TopBar';

/** The controls and sheets over the picture. `onFreeAreaLayout` gets the room that they leave. */
export default function CameraOverlay({ camera, turn, wide, onFreeAreaLayout }) {
  const t = useT();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const noFields = useSelector((state) => !Object.values(state.settings.fields).includes(true));
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const sheet = {
    template: {
      title: t('templates.title'),
      warning: noFields && t('templates.noFields'),
      content: <TemplateEditor camera={camera.lens} />,
    },
    project: { title: t('projects.title'), content: <ProjectSwitcher onDone={closeSheet} /> },
    location: { title: t('status.locationTitle'), content: <LocationHelp onSolved={closeSheet} /> },
  }[sheetName];

  return (
    <SheetLayout sheet={sheet} onClose={closeSheet}>
      <View
        style={[
          styles.fill,
          wide && styles.wide,
          !sheet && { paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        {/* This view starts at the screen's corner, so the free area is measured from there. */}
        <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left }]}>
          <TopBar
            camera={camera}
            turn={turn}
            onFixLocation={() => setSheetName('location')}
            onSettings={() => navigation.navigate('Settings')}
          />
          <View testID="free-area" style={styles.fill} onLayout={onFreeAreaLayout}>
            {['failed', 'overdue'].includes(camera.status) && (
              <CameraFailure onRetry={camera.restart} />
            )}
          </View>
          {!sheet && <ChipBar turn={turn} onOpenSheet={setSheetName} />}
        </View>
        {!sheet && (
          <ShutterBar
            camera={camera}
            turn={turn}
            vertical={wide}
            onGallery={() => navigation.navigate('Gallery')}
          />
        )}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  wide: { flexDirection: 'row' },
});
