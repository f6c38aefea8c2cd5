import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useColors from '../hooks/useColors';
import useT from '../hooks/useT';
import { darkColors } from '../theme';
import BoardScreen from './BoardScreen';
import CameraScreen from './CameraScreen';
import ExportScreen from './ExportScreen';
import GalleryScreen from './GalleryScreen';
import PrivacyScreen from './PrivacyScreen';
import ProjectScreen from './ProjectScreen';
import ProjectsScreen from './ProjectsScreen';
import SettingsScreen from './SettingsScreen';
import ViewerScreen from './ViewerScreen';

const Stack = createNativeStackNavigator();

function navigationTheme(colors) {
  const base = colors === darkColors ? DarkTheme : DefaultTheme;
  const { accent: primary, page: background, divider: border, card, text } = colors;
  return { ...base, colors: { ...base.colors, primary, background, border, card, text } };
}

export default function Navigator() {
  const t = useT();
  const titled = (key) => ({ title: t(key) });
  const fullScreen = { title: t('common.appName'), headerShown: false };

  return (
    <NavigationContainer theme={navigationTheme(useColors())}>
      <Stack.Navigator
        screenOptions={{
          headerBackTitle: t('common.back'),
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="Camera" component={CameraScreen} options={fullScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} options={titled('gallery.title')} />
        <Stack.Screen
          name="Viewer"
          component={ViewerScreen}
          // A swipe to the right is for the previous photo, not for going back.
          options={{ ...fullScreen, fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Export" component={ExportScreen} options={titled('exports.title')} />
        <Stack.Screen
          name="Projects"
          component={ProjectsScreen}
          options={titled('projects.title')}
        />
        <Stack.Screen
          name="Project"
          component={ProjectScreen}
          options={({ route }) => titled(route.params ? 'projects.edit' : 'projects.new')}
        />
        <Stack.Screen name="Board" component={BoardScreen} options={titled('board.title')} />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={titled('settings.title')}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={titled('settings.privacy')}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
