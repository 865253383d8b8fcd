import { registerRootComponent } from 'expo';
import { LogBox, Platform } from 'react-native';

import { installFontScale } from './browser/fontScale';
import { installPreviewStyles } from './browser/previewStyles';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') {
  installPreviewStyles();
  installFontScale();
}

// @gluestack-ui/toast 1.0.9 renders React Native's own SafeAreaView.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

registerRootComponent(DevApp);
